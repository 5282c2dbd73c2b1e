import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type StorePurchase = {
  productIds: string[];
  /** StoreKit's transaction id or Play's purchase token. Empty for a pending StoreKit purchase. */
  transactionId: string;
  /** Only StoreKit reports `revoked` and `unverified`; Play omits such purchases. */
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  isAcknowledged: boolean;
};

/**
 * StoreKit 2 on iOS and Play Billing on Android. A rejection's `code` is
 * `cancelled`, `alreadyOwned`, `unreachable` or `failed`.
 */
export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  /** Shows the store's payment sheet. */
  purchaseProduct(productId: string): Promise<StorePurchase[]>;
  /** Never prompts. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Prompts for the Apple Account on iOS. Does nothing on Android. */
  syncPurchases(): Promise<void>;
  acknowledgePurchase(transactionId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
