import type {User} from '../../../models/accounts';
import {type Invitation, invitationPageRoute} from '../../../models/referrals';
import {found} from '../../../models/refusals';
import {renderInvitationPage} from '../../documents/sharedPages/invitation';
import {drawQr} from '../../documents/qr';
import type {Download} from '../../platform/http/downloads';
import {readMembershipSettings} from '../../records/membershipPlans';
import {findUserByReferralCode} from '../../records/users';
import type {Context} from '../context';

/** A web link, because chat apps and cameras do not open `tanxuong://`. */
function linkOf({publicUrl}: Context, {referralCode}: User): string {
  return `${publicUrl}${invitationPageRoute.path}?code=${referralCode}`;
}

export async function readInvitation(context: Context, user: User): Promise<Invitation> {
  const link = linkOf(context, user);
  return {link, qr: await drawQr(link)};
}

export async function readInvitationPage(context: Context, code: string): Promise<Download> {
  const referrer = found(await findUserByReferralCode(context.database, code));
  const {plans} = await readMembershipSettings(context.database);
  const prices = plans.filter(plan => plan.onSale).map(plan => plan.priceVnd);
  return renderInvitationPage(context, {
    code: referrer.referralCode,
    link: linkOf(context, referrer),
    priceVnd: prices.length > 0 ? Math.min(...prices) : undefined,
  });
}
