export interface ReminderScheduler {
  /** Replaces any reminder with the same id. `fireAt` must be in the future. */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes reminders that are already showing. */
  cancelAll(): Promise<void>;
  /** Prompts her if the phone still allows a prompt. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
}
