export const FLOWS = ["none", "spotting", "light", "medium", "heavy"] as const;
export const MOODS = ["happy", "calm", "sad", "cranky", "anxious"] as const;
export const BODY_FEELINGS = [
  "cramps",
  "headache",
  "tired",
  "bloated",
  "tenderChest",
  "acne",
  "backAche",
] as const;

export type Flow = (typeof FLOWS)[number];
export type PeriodFlow = Exclude<Flow, "none" | "spotting">;
export type Mood = (typeof MOODS)[number];
export type BodyFeeling = (typeof BODY_FEELINGS)[number];
