import { hashCode, newSalt } from "@/platform/codeHash";
import { afterWrongTry, NO_WRONG_TRIES, waitEnd } from "@/services/lock";
import { changeSettings, type Store, stateNow } from "@/stores/state";

export function createLockActions(store: Store) {
  /** Every use of the code passes through here, under one limit on tries. */
  async function checkCode(code: string): Promise<boolean> {
    const { lockHash, lockSalt } = store.getState().settings;
    const isRight =
      lockSalt !== null && (await hashCode(code, lockSalt)) === lockHash;

    const { now, settings } = stateNow(store);
    if (waitEnd(settings.lockUntil, now) !== null) return false;
    changeSettings(
      store,
      isRight ? NO_WRONG_TRIES : afterWrongTry(settings, now),
    );
    return isRight;
  }

  return {
    checkCode,

    unlock: () => store.setState({ locked: false }),

    async setCode(code: string) {
      const lockSalt = newSalt();
      const lockHash = await hashCode(code, lockSalt);
      changeSettings(store, { lockSalt, lockHash });
    },

    removeCode: () => changeSettings(store, { lockSalt: null, lockHash: null }),

    /** Brings the wait after too many tries up to this instant. */
    tickWait() {
      const { now, settings } = stateNow(store);
      const lockUntil = waitEnd(settings.lockUntil, now);
      if (lockUntil !== settings.lockUntil)
        changeSettings(store, { lockUntil });
    },
  };
}
