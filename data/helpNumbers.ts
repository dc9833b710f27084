export type HelpLine = {
  kind: "emergency" | "ambulance" | "police" | "talk";
  number: string;
  /** The service's own name, which is the same in every language. */
  name?: string;
};

/** By the phone's region. Elsewhere, the help card gives a general prompt. */
export const HELP_LINES: Record<string, readonly HelpLine[]> = {
  NO: [
    { kind: "ambulance", number: "113" },
    { kind: "police", number: "112" },
    { kind: "talk", number: "116 111", name: "Alarmtelefonen" },
  ],
  DK: [
    { kind: "emergency", number: "112" },
    { kind: "talk", number: "116 111", name: "BørneTelefonen" },
  ],
  GB: [
    { kind: "emergency", number: "999" },
    { kind: "talk", number: "0800 1111", name: "Childline" },
  ],
  IE: [
    { kind: "emergency", number: "112" },
    { kind: "talk", number: "1800 66 66 66", name: "Childline" },
  ],
  US: [
    { kind: "emergency", number: "911" },
    { kind: "talk", number: "988" },
  ],
  CA: [
    { kind: "emergency", number: "911" },
    { kind: "talk", number: "1-800-668-6868", name: "Kids Help Phone" },
  ],
  AU: [
    { kind: "emergency", number: "000" },
    { kind: "talk", number: "1800 55 1800", name: "Kids Helpline" },
  ],
  NZ: [
    { kind: "emergency", number: "111" },
    { kind: "talk", number: "0800 376 633", name: "Youthline" },
  ],
};
