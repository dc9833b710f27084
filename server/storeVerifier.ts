/**
 * Whether a store token stands for a running subscription. It rejects when the
 * store cannot be reached.
 */
export type SubscriptionVerifier = (
  token: string,
  signal: AbortSignal,
) => Promise<boolean>;

/** The release's verifier. With no store connected, it accepts no token. */
export const storeVerifier: SubscriptionVerifier = async () => false;
