export interface VerifiedPurchase {
  /** The same for every receipt of one payment, however it is encoded. */
  id: string;
  priceVnd: number;
  paidAt: string;
}

/** Asks whoever billed the user. */
export interface BillingVerifier {
  /** `null` unless the receipt is genuine and for this user and plan. Rejects if it cannot tell. */
  verify(claim: {receipt: string; userId: string; plan: string}): Promise<VerifiedPurchase | null>;
}
