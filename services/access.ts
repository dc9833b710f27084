import { DAY, HOUR } from "@/constants/time";

export const PRODUCT_IDS = ["weekly", "yearly"] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** A subscription as the store reports it. It may have expired. */
export type Subscription = {
  productId: ProductId;
  expiresAt: number;
  /** The store's proof of purchase, which the Ask server verifies. */
  token: string;
};

export type Entitlement = {
  trialStartedAt: number | null;
  freeQuestionsUsed: number;
  subscribed: boolean;
  productId: ProductId | null;
  expiresAt: number | null;
  token: string | null;
  lastVerifiedAt: number | null;
};

export type Access = {
  plan: "subscribed" | "trial" | "ended";
  mayLog: boolean;
  mayAsk: boolean;
};

export const NO_ENTITLEMENT: Entitlement = {
  trialStartedAt: null,
  freeQuestionsUsed: 0,
  subscribed: false,
  productId: null,
  expiresAt: null,
  token: null,
  lastVerifiedAt: null,
};

const TRIAL = 72 * HOUR;
const FREE_QUESTIONS = 1;
/** Applies only without word from the store: its "expired" unsets `subscribed`. */
const GRACE = 3 * DAY;

/** The one rule for whether she may change a log or ask a question. */
export function accessAt(now: number, entitlement: Entitlement): Access {
  const { subscribed, expiresAt, freeQuestionsUsed } = entitlement;
  if (subscribed && expiresAt !== null && now < expiresAt + GRACE) {
    return { plan: "subscribed", mayLog: true, mayAsk: true };
  }
  if (trialLeft(now, entitlement) > 0) {
    const mayAsk = freeQuestionsUsed < FREE_QUESTIONS;
    return { plan: "trial", mayLog: true, mayAsk };
  }
  return { plan: "ended", mayLog: false, mayAsk: false };
}

export function trialLeft(
  now: number,
  { trialStartedAt }: Entitlement,
): number {
  if (trialStartedAt === null) return 0;
  const used = Math.max(0, now - trialStartedAt);
  return Math.max(0, TRIAL - used);
}

export function withStoreAnswer(
  entitlement: Entitlement,
  subscription: Subscription | null,
  now: number,
): Entitlement {
  const running =
    subscription && subscription.expiresAt > now ? subscription : null;
  return {
    ...entitlement,
    subscribed: running !== null,
    productId: running?.productId ?? null,
    expiresAt: running?.expiresAt ?? null,
    token: running?.token ?? null,
    lastVerifiedAt: now,
  };
}
