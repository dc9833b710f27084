import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY } from "@/constants/time";
import { TEST_TOKENS } from "@/dev/testTokens";
import type { Billing } from "@/platform/billing";
import type { ProductId, Subscription } from "@/services/access";

export const STORE_MODES = [
  "succeed",
  "fail",
  "cancel",
  "await approval",
  "unreachable",
  "expired",
] as const;
export type StoreMode = (typeof STORE_MODES)[number];

type Account = { mode: StoreMode; subscription: Subscription | null };

/** Not one of the app's keys, so that it outlives an Erase as a store would. */
const ACCOUNT_KEY = "test-store";
const TERMS = { weekly: 7 * DAY, yearly: 365 * DAY };

async function readAccount(): Promise<Account> {
  const json = await AsyncStorage.getItem(ACCOUNT_KEY);
  return json ? JSON.parse(json) : { mode: "succeed", subscription: null };
}

async function changeAccount(change: Partial<Account>): Promise<void> {
  await AsyncStorage.setItem(
    ACCOUNT_KEY,
    JSON.stringify({ ...(await readAccount()), ...change }),
  );
}

async function reachStore(): Promise<Account> {
  const account = await readAccount();
  if (account.mode === "unreachable")
    throw new Error("The test store is set to be unreachable.");
  return account;
}

function subscriptionTo(productId: ProductId, expiresAt: number): Subscription {
  return { productId, expiresAt, token: TEST_TOKENS[productId] };
}

async function getEntitlement(): Promise<Subscription | null> {
  const { mode, subscription } = await reachStore();
  return mode === "expired"
    ? subscriptionTo(subscription?.productId ?? "weekly", Date.now() - DAY)
    : subscription;
}

export const getStoreMode = async () => (await readAccount()).mode;
export const setStoreMode = (mode: StoreMode) => changeAccount({ mode });

export const fakeBilling: Billing = {
  async getProducts() {
    await reachStore();
    return [
      { id: "weekly", price: "€1.99" },
      { id: "yearly", price: "€19.99" },
    ];
  },

  async purchase(productId) {
    const { mode } = await reachStore();
    if (mode === "fail") return { status: "refused" };
    if (mode === "cancel") return { status: "cancelled" };
    if (mode === "await approval") return { status: "awaitingApproval" };

    const subscription = subscriptionTo(
      productId,
      Date.now() + TERMS[productId],
    );
    await changeAccount({ mode: "succeed", subscription });
    return { status: "purchased", subscription };
  },

  restore: getEntitlement,
  getEntitlement,
};
