import { Mutex } from "async-mutex";
import type { State, Store } from "@/stores/state";

export type Follower = {
  /** Runs the work once more, after any that is under way. */
  run(): Promise<void>;
  /** Resolves when the last run has ended. None starts afterwards. */
  stop(): Promise<void>;
};

/**
 * Keeps something outside the store in step with it. Runs never overlap, so
 * work that reads the newest state always leaves the newest result. The work
 * handles its own failures.
 */
export function follow(
  store: Store,
  matters: (state: State, before: State) => boolean,
  work: () => Promise<void>,
): Follower {
  const mutex = new Mutex();
  let stopped = false;

  async function run() {
    if (!stopped) await mutex.runExclusive(work);
  }

  store.subscribe((state, before) => {
    if (matters(state, before)) run();
  });

  return {
    run,
    stop() {
      stopped = true;
      return mutex.waitForUnlock();
    },
  };
}
