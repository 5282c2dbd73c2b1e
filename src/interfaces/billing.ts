/** The store's answer on the Pro product. Only `owned` and `notOwned` are definite. */
export type Ownership =
  | {status: 'owned'; transactionId: string}
  | {status: 'notOwned'}
  | {status: 'pending'}
  | {status: 'unreachable'};

export type PurchaseOutcome =
  | {status: 'owned'; transactionId: string}
  | {status: 'pending'}
  | {status: 'cancelled'}
  | {status: 'failed'}
  | {status: 'unreachable'};

/** The one-time Pro purchase. Only `getPrice` rejects. */
export interface Billing {
  /** The price as localised by the store. Rejects when the store has none. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in to the store, so only a Restore button calls it. */
  restore(): Promise<Ownership>;
  /** Never prompts. */
  isPro(): Promise<Ownership>;
  /** Reports a purchase that settles or is refunded while the app runs. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
