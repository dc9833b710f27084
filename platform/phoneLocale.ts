import { getCalendars, getLocales } from "expo-localization";
import { MONDAY, type PhoneLocale } from "@/services/language";

export function readPhoneLocale(): PhoneLocale {
  const [{ languageTag, languageCode, regionCode }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  // expo-localization counts Sunday as 1.
  const weekStart = firstWeekday ? firstWeekday - 1 : MONDAY;
  return { languageTag, languageCode, regionCode, weekStart };
}
