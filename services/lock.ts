import { SECOND } from "@/constants/time";
import type { Settings } from "@/services/settings";

type Tries = Pick<Settings, "failedTries" | "lockUntil">;

/** One instant on the phone's clock, and on a timer that cannot be set. */
export type Moment = { clock: number; steady: number };

export const CODE_LENGTH = 4;
export const RESET_WORD = "RESET";
export const NO_WRONG_TRIES: Tries = { failedTries: 0, lockUntil: null };

const TRIES_BEFORE_WAIT = 5;
const WAIT = 30 * SECOND;
const AWAY_BEFORE_LOCK = 60 * SECOND;

export function afterWrongTry({ failedTries }: Tries, now: number): Tries {
  return failedTries + 1 < TRIES_BEFORE_WAIT
    ? { failedTries: failedTries + 1, lockUntil: null }
    : { failedTries: 0, lockUntil: now + WAIT };
}

/** When the wait ends, or null once it has. A clock moved back restarts it. */
export function waitEnd(lockUntil: number | null, now: number): number | null {
  if (lockUntil === null || lockUntil <= now) return null;
  return Math.min(lockUntil, now + WAIT);
}

/**
 * The clock can be moved back, and the steady timer may pause while the phone
 * sleeps, so either one is enough to lock.
 */
export function locksOnReturn(left: Moment, back: Moment): boolean {
  const away = Math.max(back.clock - left.clock, back.steady - left.steady);
  return away >= AWAY_BEFORE_LOCK || back.clock < left.clock;
}

export function isResetWord(typed: string): boolean {
  return typed.trim().toUpperCase() === RESET_WORD;
}
