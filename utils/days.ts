import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";
import { DAY } from "@/constants/time";

/** A local calendar day as `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;

/** A calendar month, named by its first day. */
export type Month = string;

export function isDay(text: string): boolean {
  const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  if (!parts) return false;
  return isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]));
}

/** The day that the phone's clock shows at this instant. */
export function dayAt(instant: number | Date): Day {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** The instant at which the phone's clock shows this hour of this day. */
export function instantAt(day: Day, hour: number): number {
  return setHours(parseISO(day), hour).getTime();
}

export function plusDays(day: Day, count: number): Day {
  return dayAt(addDays(parseISO(day), count));
}

/** `Date.parse` reads a bare date as UTC, where no clock change shortens a day. */
export function daysFrom(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function monthOf(day: Day): Month {
  return `${day.slice(0, 7)}-01`;
}

export function plusMonths(month: Month, count: number): Month {
  return dayAt(addMonths(parseISO(month), count));
}
