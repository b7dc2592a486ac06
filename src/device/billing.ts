export interface Purchase {
  plan: string;
  /** Whom it was bought for, who may not be the user signed in now. */
  userId: string;
  /** Proof of payment, for the server's verifier. */
  receipt: string;
}

export interface BillingService {
  /** Takes the plan's price. Gives `null` if the user backs out. */
  buy(plan: string, userId: string): Promise<Purchase | null>;
  /** Paid for and not yet finished. These outlast the app being killed. */
  unfinished(): Promise<Purchase[]>;
  /** Call it once the server has granted the purchase. */
  finish(purchase: Purchase): Promise<void>;
}
