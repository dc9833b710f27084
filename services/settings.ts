import type { LanguageSetting } from "@/constants/languages";

export const REMINDER_LEADS = [1, 2, 3] as const;
export type ReminderLead = (typeof REMINDER_LEADS)[number];

export type Settings = {
  language: LanguageSetting;
  remindersOn: boolean;
  reminderDaysBefore: ReminderLead;
  lockHash: string | null;
  lockSalt: string | null;
  failedTries: number;
  lockUntil: number | null;
  onboardedAt: number | null;
};

export const FIRST_SETTINGS: Settings = {
  language: "auto",
  remindersOn: false,
  reminderDaysBefore: 2,
  lockHash: null,
  lockSalt: null,
  failedTries: 0,
  lockUntil: null,
  onboardedAt: null,
};
