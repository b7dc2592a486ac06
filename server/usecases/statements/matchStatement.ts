import {found} from '../../../models/refusals';
import {referencesIn} from '../../language/memos';
import type {Queries} from '../../platform/database';
import {randomCode} from '../../platform/ids';
import {type NamedPayment, readNamedPayments} from '../../records/payments';
import {type Period, readBankReceipts} from '../../records/receipts';
import type {Context} from '../context';
import {clearlyNamed, takeMoney} from '../payments/takePaymentEvent';
import {lockIfNew, periodAround, sightingsOf} from './countOnce';
import {Pairing} from './Pairing';
import type {StatementLine} from './readStatement';
import {type Sighting, sightingOf, timePaid} from './sameTransfer';

export interface Credit extends StatementLine {
  payment?: NamedPayment;
  namesSeveral: boolean;
  paidAt: string;
  sighting: Sighting;
  pairing: Pairing;
  period: Period;
}

function byAmount<Item extends {amount: number}>(items: Item[]): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  items.forEach(item => groups.get(item.amount)?.push(item) ?? groups.set(item.amount, [item]));
  return groups;
}

/** Finds the payment that each line names, and the receipt of each that has been counted. */
export async function matchCredits(db: Queries, lines: StatementLine[]): Promise<Credit[]> {
  const [first, last] = [lines[0], lines.at(-1)];
  if (!first || !last) {
    return [];
  }
  const period = periodAround(first.at, last.at);
  const [payments, receipts] = await Promise.all([
    readNamedPayments(db, [...new Set(lines.flatMap(({memo}) => referencesIn(memo)))]),
    readBankReceipts(db, [...new Set(lines.map(({amount}) => amount))], period),
  ]);
  const byReference = new Map(payments.map(payment => [payment.reference, payment]));
  const named = lines.map(line => {
    const all = referencesIn(line.memo).flatMap(reference => byReference.get(reference) ?? []);
    const payment = clearlyNamed(all);
    const paidAt = payment ? timePaid(line, payment.createdAt) : line.at;
    const sighting = sightingOf(
      {...line, eventId: '', reference: payment?.reference ?? null},
      line,
    );
    return {...line, payment, namesSeveral: !payment && all.length > 0, paidAt, sighting, period};
  });

  const known = byAmount(receipts);
  const pairings = new Map<number, Pairing>();
  for (const [amount, alike] of byAmount(named)) {
    const pairing = new Pairing(alike.map(({sighting}) => sighting));
    pairing.meet(sightingsOf(known.get(amount) ?? []));
    pairings.set(amount, pairing);
  }
  return named.map(credit => ({...credit, pairing: found(pairings.get(credit.amount))}));
}

/** False if another statement or a webhook has counted it meanwhile. */
export async function takeCredit(context: Context, credit: Credit): Promise<boolean> {
  const {payment, pairing, sighting, number, amount, memo, at, hasTime} = credit;
  const receipt = await context.database.transaction(async tx => {
    if (!(await lockIfNew(tx, pairing, sighting, credit.period))) {
      return undefined;
    }
    const take = (eventId: string): ReturnType<typeof takeMoney> =>
      takeMoney(
        context,
        tx,
        payment,
        {channel: 'transfer', eventId, amount, memo, at: credit.paidAt},
        {number, at, hasTime},
      );
    // The bank's number is what an operator types for a membership, but a bank may use one again.
    return (number ? await take(number) : undefined) ?? take(`${number || 'SK'}-${randomCode(10)}`);
  });
  if (receipt) {
    pairing.count(sighting, receipt.id);
  }
  return receipt !== undefined;
}
