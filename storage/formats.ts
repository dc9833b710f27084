import * as v from "valibot";
import { LANGUAGE_SETTINGS } from "@/constants/languages";
import { BODY_FEELINGS, FLOWS, MOODS } from "@/constants/logOptions";
import {
  type Entitlement,
  NO_ENTITLEMENT,
  PRODUCT_IDS,
} from "@/services/access";
import { type AskMessage, MESSAGE_STATUSES } from "@/services/chat";
import type { DayLog } from "@/services/dayLog";
import {
  FIRST_SETTINGS,
  REMINDER_LEADS,
  type Settings,
} from "@/services/settings";
import { NO_STREAK, type Streak } from "@/services/streak";
import { isDay } from "@/utils/days";

/** Everything that the app stores. Each kind has a key of its own. */
export type SavedData = {
  logs: DayLog[];
  chat: AskMessage[];
  streak: Streak;
  entitlement: Entitlement;
  settings: Settings;
};

export const NOTHING_SAVED: SavedData = {
  logs: [],
  chat: [],
  streak: NO_STREAK,
  entitlement: NO_ENTITLEMENT,
  settings: FIRST_SETTINGS,
};

/** A change to a schema below needs a new version and a tested migration. */
export const FORMAT_VERSION = 1;

export const envelopeSchema = v.object({
  version: v.number(),
  data: v.unknown(),
});

const day = v.pipe(v.string(), v.check(isDay));
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const instant = v.number();

// Strict, because a field dropped on reading would be lost on the next write.
export const savedDataSchema: v.GenericSchema<SavedData> = v.object({
  logs: v.array(
    v.strictObject({
      date: day,
      flow: v.nullable(v.picklist(FLOWS)),
      mood: v.nullable(v.picklist(MOODS)),
      body: v.array(v.picklist(BODY_FEELINGS)),
      updatedAt: instant,
    }),
  ),
  chat: v.array(
    v.strictObject({
      id: v.string(),
      role: v.picklist(["user", "bot"]),
      text: v.string(),
      status: v.picklist(MESSAGE_STATUSES),
      createdAt: instant,
    }),
  ),
  streak: v.strictObject({
    current: count,
    best: count,
    lastLogDate: v.nullable(day),
  }),
  entitlement: v.strictObject({
    trialStartedAt: v.nullable(instant),
    freeQuestionsUsed: count,
    subscribed: v.boolean(),
    productId: v.nullable(v.picklist(PRODUCT_IDS)),
    expiresAt: v.nullable(instant),
    token: v.nullable(v.string()),
    lastVerifiedAt: v.nullable(instant),
  }),
  settings: v.strictObject({
    language: v.picklist(LANGUAGE_SETTINGS),
    remindersOn: v.boolean(),
    reminderDaysBefore: v.picklist(REMINDER_LEADS),
    lockHash: v.nullable(v.string()),
    lockSalt: v.nullable(v.string()),
    failedTries: count,
    lockUntil: v.nullable(instant),
    onboardedAt: v.nullable(instant),
  }),
});
