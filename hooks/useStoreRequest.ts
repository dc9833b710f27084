import { useState } from "react";
import type { StoreOutcome } from "@/stores/billingActions";

/** Tracks a purchase or a restore: whether one is under way, and how the last ended. */
export function useStoreRequest() {
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  async function track(request: Promise<StoreOutcome>) {
    setBusy(true);
    setOutcome(null);
    setOutcome(await request);
    setBusy(false);
  }

  return { busy, outcome, track };
}
