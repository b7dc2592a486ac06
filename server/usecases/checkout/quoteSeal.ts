import {FEES_HOLD_FOR} from '../../../models/checkout';
import type {Parcel} from '../../partners/carrier';
import {sameSecretText} from '../../platform/signing';
import type {Context} from '../context';

function sealOf(context: Context, parcels: Parcel[], until: number, fees: number[]): string {
  const terms = [until, ...fees].join('.');
  return `${terms}.${context.sign('quote', `${terms} ${JSON.stringify(parcels)}`)}`;
}

/** Proof that these fees were quoted for exactly these parcels, which any server can check. */
export function sealFees(context: Context, parcels: Parcel[], fees: number[]): string {
  return sealOf(context, parcels, context.clock.now().getTime() + FEES_HOLD_FOR, fees);
}

/** Nothing for a seal that has run out, was changed, or was made for other parcels. */
export function feesSealedIn(context: Context, parcels: Parcel[], seal = ''): number[] | undefined {
  const [until = 0, ...fees] = seal.split('.').slice(0, -1).map(Number);
  const holds =
    until > context.clock.now().getTime() &&
    sameSecretText(sealOf(context, parcels, until, fees), seal);
  return holds ? fees : undefined;
}
