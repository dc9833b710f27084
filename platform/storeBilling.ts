import type { Billing } from "@/platform/billing";

const unreachable = () =>
  Promise.reject(new Error("No app store is connected."));

/**
 * The release's `Billing`, and the one place where a store is connected.
 * With none, it reports that the store cannot be reached and grants nothing.
 */
export const storeBilling: Billing = {
  getProducts: unreachable,
  purchase: unreachable,
  restore: unreachable,
  getEntitlement: unreachable,
};
