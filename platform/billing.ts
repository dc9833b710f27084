import type { ProductId, Subscription } from "@/services/access";

export type Product = {
  id: ProductId;
  /** As the store words it, currency included. */
  price: string;
};

export type PurchaseResult =
  | { status: "purchased"; subscription: Subscription }
  | { status: "cancelled" | "refused" | "awaitingApproval" };

/** The app store. Every call rejects when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<Subscription | null>;
  getEntitlement(): Promise<Subscription | null>;
}
