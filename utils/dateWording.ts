import type { Language } from "@/constants/languages";
import { type Day, type Month, monthOf, plusDays } from "@/utils/days";

export type DateWording = ReturnType<typeof createDateWording>;

const A_SUNDAY = "2023-01-01";
const DAY_AND_MONTH = { day: "numeric", month: "long" } as const;

/** Words days in her language. A day in another year than today's says so. */
export function createDateWording(
  language: Language,
  phoneTag: string,
  today: Day,
) {
  const locale = language === "en" ? englishLike(phoneTag) : language;

  function formatter(options: Intl.DateTimeFormatOptions) {
    // Parsed and formatted as UTC, a day reads the same in every time zone.
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: "UTC",
    });
    return (day: Day) => format.format(Date.parse(day));
  }

  function yearAware(options: Intl.DateTimeFormatOptions) {
    const short = formatter(options);
    const long = formatter({ ...options, year: "numeric" });
    return (day: Day) =>
      day.slice(0, 4) === today.slice(0, 4) ? short(day) : long(day);
  }

  const date = yearAware(DAY_AND_MONTH);
  const dateWithWeekday = yearAware({ ...DAY_AND_MONTH, weekday: "long" });
  const dayNumber = formatter({ day: "numeric" });
  const weekday = formatter({ weekday: "short" });
  const monthWithYear = formatter({ month: "long", year: "numeric" });

  return {
    /** "4 January" */
    date,
    /** "Monday 4 January" */
    dayTitle: (day: Day) => capitalise(dateWithWeekday(day)),
    /** "January" */
    month: yearAware({ month: "long" }),
    /** "January 2027" */
    monthTitle: (month: Month) => capitalise(monthWithYear(month)),

    /** "Mon" to "Sun", for a week that starts on 1. */
    weekdays: (weekStart: number) =>
      Array.from({ length: 7 }, (_, index) =>
        capitalise(weekday(plusDays(A_SUNDAY, weekStart + index))).replace(
          ".",
          "",
        ),
      ),

    /** "6 and 7 January", or "31 January and 1 February". */
    dates(days: readonly Day[], and: string): string {
      const [first] = days;
      if (first && days.every((day) => monthOf(day) === monthOf(first))) {
        return date(first).replace(
          dayNumber(first),
          list(days.map(dayNumber), and),
        );
      }
      return list(days.map(date), and);
    },
  };
}

/** The English that orders day and month as the phone does. */
function englishLike(phoneTag: string): string {
  const first = new Intl.DateTimeFormat(phoneTag, DAY_AND_MONTH)
    .formatToParts(0)
    .find(({ type }) => type === "day" || type === "month");
  return first?.type === "month" ? "en-US" : "en-GB";
}

/** Hermes has no `Intl.ListFormat`. */
function list(words: string[], and: string): string {
  if (words.length < 2) return words.join("");
  return `${words.slice(0, -1).join(", ")} ${and} ${words.at(-1)}`;
}

function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
