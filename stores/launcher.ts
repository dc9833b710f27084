import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { PlatformParts } from "@/platform/parts";
import { eraseSavedData, readSavedData } from "@/storage/savedData";
import { type RunningApp, runApp } from "@/stores/runningApp";

export type StorageTrouble = "unreadable" | "newerVersion" | "eraseFailed";

type Launch =
  | { status: "running"; app: RunningApp }
  | { status: "closed" }
  | { status: StorageTrouble };

export type Launcher = ReturnType<typeof createLauncher>;

/**
 * Opens, closes and erases the app's data. A store exists only after a good
 * read, so nothing can write over data that could not be read.
 */
export function createLauncher(platform: PlatformParts) {
  const launch = createStore<Launch>(() => ({ status: "closed" }));
  const mutex = new Mutex();
  const seenKeys = new Set<string>();

  function closeThen(next: () => Promise<Launch>): Promise<void> {
    return mutex.runExclusive(async () => {
      const before = launch.getState();
      launch.setState({ status: "closed" }, true);
      if (before.status === "running") await before.app.stop();
      launch.setState(await next(), true);
    });
  }

  async function read(): Promise<Launch> {
    const reading = await readSavedData(seenKeys);
    if (reading.status !== "read") return { status: reading.status };
    return { status: "running", app: runApp(reading.data, platform) };
  }

  async function eraseAndRead(): Promise<Launch> {
    seenKeys.clear();
    try {
      await eraseSavedData();
      await platform.reminders.cancelAll();
    } catch {
      return { status: "eraseFailed" };
    }
    return read();
  }

  return {
    launch,
    open: () => closeThen(read),
    close: () => closeThen(async () => ({ status: "closed" })),
    /** Work still under way lands in the stopped store, and is never saved. */
    erase: () => closeThen(eraseAndRead),
  };
}
