import {sumOf} from './money';
import {vietnamDay} from './time';

/** A membership's last day counts whole, in Vietnam. */
export function isMember(user: {memberUntil: string | null}, now: Date): boolean {
  return user.memberUntil !== null && user.memberUntil >= vietnamDay(now);
}

export function unitPriceOf(
  offer: {price: number; memberPrice: number | null},
  member: boolean,
): number {
  return member ? (offer.memberPrice ?? offer.price) : offer.price;
}

export function subtotalOf(lines: readonly {unitPrice: number; qty: number}[]): number {
  return sumOf(lines, line => line.unitPrice * line.qty);
}
