import {randomUUID} from 'node:crypto';
import type {User} from '../../../../models/accounts';
import * as memberships from '../../../../models/memberships';
import {membershipMemo} from '../../../../models/operatorMemberships';
import {commissionTotalsRoute} from '../../../../models/referrals';
import {Refusal} from '../../../../models/refusals';
import {DAY, vietnamDay} from '../../../../models/time';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';

export const yearly = {id: '1-year', years: 1, priceVnd: 360_000, onSale: true};

/** A receipt is genuine when it starts with its user's id. */
export function serveMemberships(server: MemoryServer) {
  const spent = new Set<string>();
  const today = () => vietnamDay(new Date());
  const none = {count: 0, amountVnd: 0};

  function referrerOf(user: User, code: string) {
    const referrer = server.db.users.find(({referralCode}) => referralCode === code);
    if (code && (!referrer || referrer === user)) {
      throw new Refusal(referrer ? 'own_referral_code' : 'unknown_referral_code', {
        field: 'referralCode',
      });
    }
    return referrer?.id ?? null;
  }

  server.on(memberships.memberDealsRoute, ({query}) => page([], query));
  server.on(commissionTotalsRoute, () => ({
    pending: none,
    payable: none,
    paid: none,
    deductedVnd: 0,
  }));
  server.on(memberships.plansRoute, ({query}) => ({
    ...page([yearly], query),
    referralsOn: true,
    channels: ['billing', 'transfer'],
    dealCount: 0,
  }));
  server.on(memberships.myMembershipRoute, ({user: {memberUntil}}) => ({
    today: today(),
    memberUntil,
    daysLeft: memberUntil && (Date.parse(memberUntil) - Date.parse(today())) / DAY,
    savedVnd: 0,
    purchases: [],
    refunds: [],
  }));
  server.on(memberships.checkPlanChoiceRoute, ({user, query}) => {
    referrerOf(user, query.referralCode);
    return yearly;
  });
  server.on(memberships.transferOrderRoute, ({user, query}) => ({
    account: {
      bankBin: '970436',
      bankName: 'Vietcombank',
      number: '0011223344',
      holder: 'TAN XUONG',
    },
    amountVnd: yearly.priceVnd,
    memo: membershipMemo(user.phone, query.referralCode),
    qr: 'data:image/png;base64,',
  }));
  server.on(memberships.buyMembershipRoute, ({user, body: {plan, receipt, referralCode}}) => {
    if (!receipt.startsWith(user.id) || spent.has(receipt)) {
      throw new Refusal(spent.has(receipt) ? 'payment_already_counted' : 'receipt_not_genuine');
    }
    const referrerId = referrerOf(user, referralCode);
    const term = memberships.termAfter(user.memberUntil, today(), 1);
    spent.add(receipt);
    user.memberUntil = term.endsAt;
    return {
      ...yearly,
      ...term,
      id: randomUUID(),
      userId: user.id,
      plan,
      referrerId,
      paymentStatus: 'paid',
      channel: 'billing',
      createdAt: new Date().toISOString(),
    };
  });
}
