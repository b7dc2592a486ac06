import type {User} from '../../../models/accounts';
import {type Invitation, invitationPageRoute} from '../../../models/referrals';
import {found} from '../../../models/refusals';
import {renderInvitationPage} from '../../documents/invitationPage';
import {drawQr} from '../../documents/qr';
import type {Download} from '../../platform/http/downloads';
import {findUserByReferralCode} from '../../records/users';
import type {Context} from '../context';

/** A web link, because chat apps and cameras do not open `tanxuong://`. */
export async function readInvitation({publicUrl}: Context, user: User): Promise<Invitation> {
  const link = `${publicUrl}${invitationPageRoute.path}?code=${user.referralCode}`;
  return {link, qr: await drawQr(link)};
}

export async function readInvitationPage(context: Context, code: string): Promise<Download> {
  const {referralCode} = found(await findUserByReferralCode(context.database, code));
  return renderInvitationPage(referralCode, context.language);
}
