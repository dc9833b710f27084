import type { ReminderScheduler } from "@/platform/reminderScheduler";

type Reminder = { fireAt: number; title: string; body: string };

/** Records reminders in memory. Set `allowed` to false to deny permission. */
export class FakeReminders implements ReminderScheduler {
  allowed = true;
  prompts = 0;
  private readonly byId = new Map<string, Reminder>();

  get scheduled(): Reminder[] {
    return [...this.byId.values()];
  }

  async schedule(id: string, fireAt: number, title: string, body: string) {
    this.byId.set(id, { fireAt, title, body });
  }

  async cancel(id: string) {
    this.byId.delete(id);
  }

  async cancelAll() {
    this.byId.clear();
  }

  async requestPermission() {
    this.prompts += 1;
    return this.allowed;
  }

  async hasPermission() {
    return this.allowed;
  }
}
