import type {PlanChoice} from '../../../models/memberships';
import {useServices} from '../../context/ServicesContext';
import type {Purchase} from '../../device/billing';
import {useUser} from '../../hooks/useStore';
import {useBuyMembershipMutation} from '../../services/membershipApi';
import {refusalOf} from '../../utils/refusalOf';

export interface Billing {
  /** Takes the money. Gives `null` if the user backs out. */
  pay(choice: PlanChoice): Promise<Purchase | null>;
  redeem(purchase: Purchase): Promise<void>;
  /** Redeems what this user has paid for and not got, and says whether there was any. */
  resume(): Promise<boolean>;
}

/** Nothing for a guest, or in a build with no billing. */
export function useBilling(): Billing | undefined {
  const {billing, storage} = useServices();
  const userId = useUser()?.id;
  const [buy] = useBuyMembershipMutation();
  if (!billing || !userId) {
    return undefined;
  }
  // Apart from the Redux store, so that it outlasts signing out, as the purchase does.
  const codeKey = `referralCode.${userId}`;

  async function claim(purchase: Purchase, referralCode: string): Promise<void> {
    const {error} = await buy({plan: purchase.plan, receipt: purchase.receipt, referralCode});
    const refusal = refusalOf(error);
    if (referralCode && refusal?.fields?.referralCode) {
      // It was good when the user paid, and must not cost them their membership now.
      return claim(purchase, '');
    }
    if (error && refusal?.code !== 'payment_already_counted') {
      throw error;
    }
  }

  const redeem = async (purchase: Purchase): Promise<void> => {
    await claim(purchase, (await storage.getItem(codeKey)) ?? '');
    await billing.finish(purchase);
    await storage.removeItem(codeKey);
  };

  return {
    async pay({plan, referralCode}) {
      await storage.setItem(codeKey, referralCode);
      return billing.buy(plan, userId);
    },
    redeem,
    async resume() {
      let redeemed = false;
      for (const purchase of (await billing.unfinished()).filter(one => one.userId === userId)) {
        try {
          await redeem(purchase);
          redeemed = true;
        } catch (error) {
          if (refusalOf(error)?.code !== 'receipt_not_genuine') {
            throw error;
          }
        }
      }
      return redeemed;
    },
  };
}
