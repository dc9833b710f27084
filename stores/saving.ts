import type { SavedData } from "@/storage/formats";
import { changedKinds, writeSavedData } from "@/storage/savedData";
import { type Follower, follow } from "@/stores/follow";
import type { Store } from "@/stores/state";

/** Writes each change at once. What fails to be written goes with the next. */
export function keepSaved(store: Store): Follower {
  let written: SavedData = store.getState();

  return follow(
    store,
    (state, before) => changedKinds(state, before).length > 0,
    async () => {
      const state = store.getState();
      try {
        await writeSavedData(state, changedKinds(state, written));
        written = state;
        store.setState({ saveFailed: false });
      } catch {
        store.setState({ saveFailed: true });
      }
    },
  );
}
