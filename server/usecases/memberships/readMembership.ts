import {z} from 'zod';
import type {User} from '../../../models/accounts';
import type {MemberDeal, MembershipOffer, MyMembership} from '../../../models/memberships';
import type {Page, PageQuery} from '../../../models/paging';
import {isMember} from '../../../models/pricing';
import {DAY, vietnamDay} from '../../../models/time';
import {mapPage, pageFrom, pageOfAll, readCursor} from '../../platform/cursors';
import {countMemberDeals, type DealRank, readMemberDeals} from '../../records/memberDeals';
import {readMembershipSettings} from '../../records/membershipPlans';
import {readMemberSavings, readMembershipsOf} from '../../records/membershipViews';
import {readMembershipRefunds} from '../../records/transferViews';
import type {Context} from '../context';
import {pictureUrl} from '../steps/pictures';

const MOST_PURCHASES_SHOWN = 10;
const ABOVE_EVERY_DEAL: DealRank = [10_000, 0];
const rankSchema = z.tuple([z.int32(), z.int()]);

export async function readOffer(context: Context, query: PageQuery): Promise<MembershipOffer> {
  const {plans, referralsOn} = await readMembershipSettings(context.database);
  const setUp = {billing: context.billing, transfer: context.operatorAccount};
  return {
    ...pageOfAll(
      plans.filter(plan => plan.onSale),
      query,
    ),
    referralsOn,
    channels: (['billing', 'transfer'] as const).filter(channel => setUp[channel]),
    dealCount: await countMemberDeals(context.database),
  };
}

export async function readMyMembership(
  {database, clock}: Context,
  user: User,
): Promise<MyMembership> {
  const {id, memberUntil} = user;
  const now = clock.now();
  const today = vietnamDay(now);
  return {
    today,
    memberUntil,
    daysLeft:
      memberUntil && isMember(user, now)
        ? (Date.parse(memberUntil) - Date.parse(today)) / DAY
        : null,
    savedVnd: await readMemberSavings(database, id),
    purchases: (await readMembershipsOf(database, id)).slice(-MOST_PURCHASES_SHOWN).reverse(),
    refunds: await readMembershipRefunds(database, now, id),
  };
}

export async function listMemberDeals(
  context: Context,
  query: PageQuery,
): Promise<Page<MemberDeal>> {
  const after = readCursor(query, rankSchema) ?? ABOVE_EVERY_DEAL;
  const rows = await readMemberDeals(context.database, after, query.limit + 1);
  return mapPage(
    pageFrom(rows, query, row => row.rank),
    ({rank: _, ...deal}) => ({...deal, image: deal.image && pictureUrl(context, deal.image)}),
  );
}
