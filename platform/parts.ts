import type { AskClient } from "@/platform/askClient";
import type { Billing } from "@/platform/billing";
import type { ReminderScheduler } from "@/platform/reminderScheduler";

/** What an entry point hands to the app. */
export type PlatformParts = {
  askClient: AskClient;
  billing: Billing;
  reminders: ReminderScheduler;
};
