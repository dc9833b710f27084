import { plusDays } from "@/utils/days";

const FLOW_OF = {
  H: "heavy",
  M: "medium",
  L: "light",
  S: "spotting",
  N: "none",
};

export const log = (date, values) => ({
  date,
  flow: null,
  mood: null,
  body: [],
  updatedAt: 0,
  ...values,
});

/** A letter a day from `first` on: Heavy, Medium, Light, Spotting, None, `_` unlogged. */
export const flows = (pattern, first = "2027-01-04") =>
  [...pattern.replaceAll(" ", "")].flatMap((letter, index) =>
    letter === "_"
      ? []
      : log(plusDays(first, index), { flow: FLOW_OF[letter] }),
  );

export const starts = (...days) =>
  days.map((day) => log(day, { flow: "medium" }));

/** Starts that make cycles of these lengths, and then the current one. */
export const cyclesLasting = (lengths, first = "2026-01-01") => {
  const days = [first];
  for (const length of lengths) days.push(plusDays(days.at(-1), length));
  return starts(...days);
};
