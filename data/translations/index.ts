import type { Language } from "@/constants/languages";
import { ask } from "@/data/translations/ask";
import { calendar } from "@/data/translations/calendar";
import { common } from "@/data/translations/common";
import { guess } from "@/data/translations/guess";
import { help } from "@/data/translations/help";
import { learn } from "@/data/translations/learn";
import { lock } from "@/data/translations/lock";
import { log } from "@/data/translations/log";
import { notes } from "@/data/translations/notes";
import { parents } from "@/data/translations/parents";
import { paywall } from "@/data/translations/paywall";
import { prediction } from "@/data/translations/prediction";
import { reminder } from "@/data/translations/reminder";
import { settings } from "@/data/translations/settings";
import { storage } from "@/data/translations/storage";
import { today } from "@/data/translations/today";
import { welcome } from "@/data/translations/welcome";

/** Every string of one language, by namespace. */
export function stringsIn(language: Language) {
  return {
    ask: ask[language],
    calendar: calendar[language],
    common: common[language],
    guess: guess[language],
    help: help[language],
    learn: learn[language],
    lock: lock[language],
    log: log[language],
    notes: notes[language],
    parents: parents[language],
    paywall: paywall[language],
    prediction: prediction[language],
    reminder: reminder[language],
    settings: settings[language],
    storage: storage[language],
    today: today[language],
    welcome: welcome[language],
  };
}
