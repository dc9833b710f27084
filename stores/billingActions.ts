import type { Billing } from "@/platform/billing";
import {
  type ProductId,
  type Subscription,
  withStoreAnswer,
} from "@/services/access";
import { selectOnboarded } from "@/stores/selectors";
import { type Store, stateNow } from "@/stores/state";

export type StoreOutcome =
  | "subscribed"
  | "cancelled"
  | "refused"
  | "awaitingApproval"
  | "unreachable"
  | "nothingToRestore";

export function createBillingActions(store: Store, billing: Billing) {
  let grants = 0;

  /** Records the store's answer. Returns whether she is subscribed. */
  function takeAnswer(subscription: Subscription | null): boolean {
    const state = stateNow(store);
    const entitlement = withStoreAnswer(
      state.entitlement,
      subscription,
      state.now,
    );
    store.setState({ entitlement });
    if (entitlement.subscribed) grants += 1;
    return entitlement.subscribed;
  }

  /** A slow answer must not undo a subscription that was granted meanwhile. */
  async function awaitAnswer(asking: Promise<Subscription | null>) {
    const grantsBefore = grants;
    const subscription = await asking;
    return grants > grantsBefore || takeAnswer(subscription);
  }

  return {
    getProducts: () => billing.getProducts(),

    async purchase(productId: ProductId): Promise<StoreOutcome> {
      try {
        const result = await billing.purchase(productId);
        if (result.status !== "purchased") return result.status;
        return takeAnswer(result.subscription) ? "subscribed" : "refused";
      } catch {
        return "unreachable";
      }
    },

    async restore(): Promise<StoreOutcome> {
      try {
        return (await awaitAnswer(billing.restore()))
          ? "subscribed"
          : "nothingToRestore";
      } catch {
        return "unreachable";
      }
    },

    /** Skipped before Welcome ends, so that an erased phone stays empty. */
    async verifySubscription(): Promise<void> {
      if (!selectOnboarded(store.getState())) return;
      try {
        await awaitAnswer(billing.getEntitlement());
      } catch {
        // The store cannot be reached, so its last answer stands.
      }
    },
  };
}
