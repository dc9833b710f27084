import type { SubscriptionVerifier } from "@/server/storeVerifier";
import type { ProductId } from "@/services/access";

export const TEST_TOKENS: Record<ProductId, string> = {
  weekly: "test-token-weekly",
  yearly: "test-token-yearly",
};

export const fakeVerifier: SubscriptionVerifier = async (token) =>
  Object.values(TEST_TOKENS).includes(token);
