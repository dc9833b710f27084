import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import {
  envelopeSchema,
  FORMAT_VERSION,
  NOTHING_SAVED,
  type SavedData,
  savedDataSchema,
} from "@/storage/formats";

type Kind = keyof SavedData;

export type Reading =
  | { status: "read"; data: SavedData }
  | { status: "unreadable" | "newerVersion" };

/** Settings hold the lock, so they are erased last. */
const KINDS: readonly Kind[] = [
  "logs",
  "chat",
  "streak",
  "entitlement",
  "settings",
];

const keyOf = (kind: Kind) => `petalhop.${kind}`;

/**
 * Reads all or nothing: with one key unreadable, the app must not open. After
 * failing to read a key, iOS reports it as absent, so pass the same `seenKeys`
 * to each retry.
 */
export async function readSavedData(
  seenKeys = new Set<string>(),
): Promise<Reading> {
  try {
    for (const key of await AsyncStorage.getAllKeys()) seenKeys.add(key);
    const stored = new Map(await AsyncStorage.multiGet(KINDS.map(keyOf)));
    const found: Record<Kind, unknown> = { ...NOTHING_SAVED };

    for (const kind of KINDS) {
      if (!seenKeys.has(keyOf(kind))) continue;
      const json = stored.get(keyOf(kind));
      if (!json) return { status: "unreadable" };
      const { version, data } = v.parse(envelopeSchema, JSON.parse(json));
      if (version > FORMAT_VERSION) return { status: "newerVersion" };
      found[kind] = data;
    }
    return { status: "read", data: v.parse(savedDataSchema, found) };
  } catch {
    return { status: "unreadable" };
  }
}

export function changedKinds(next: SavedData, before: SavedData): Kind[] {
  return KINDS.filter((kind) => next[kind] !== before[kind]);
}

export async function writeSavedData(
  data: SavedData,
  kinds: readonly Kind[],
): Promise<void> {
  if (kinds.length === 0) return;
  await AsyncStorage.multiSet(
    kinds.map((kind) => [
      keyOf(kind),
      JSON.stringify({ version: FORMAT_VERSION, data: data[kind] }),
    ]),
  );
}

/** One key at a time, so that a failure never leaves logs without their lock. */
export async function eraseSavedData(): Promise<void> {
  for (const kind of KINDS) await AsyncStorage.removeItem(keyOf(kind));
}
