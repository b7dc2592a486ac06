import type {NoticeKind} from '../../../models/notices';
import type {IconName} from '../../components';
import type {Tone} from '../../utils/theme';

interface Look {
  icon: IconName;
  tone: Tone;
}

// prettier-ignore
const looks: (Look & {kinds: NoticeKind[]})[] = [
  {icon: 'receipt-text-plus-outline', tone: 'gold', kinds: ['new_order']},
  {icon: 'warehouse', tone: 'gold', kinds: ['stock_low', 'stock_low_many', 'stock_out']},
  {icon: 'file-import-outline', tone: 'success', kinds: ['import_done']},
  {icon: 'package-variant-closed', tone: 'primary', kinds: ['accepted']},
  {icon: 'truck-fast-outline', tone: 'primary', kinds: ['picked_up', 'out_for_delivery']},
  {icon: 'truck-alert-outline', tone: 'gold', kinds: ['delivery_failed', 'return.delivery_failed']},
  {icon: 'package-variant-closed-check', tone: 'success', kinds: ['delivered', 'return.arrived']},
  {icon: 'package-variant-closed-remove', tone: 'danger', kinds: ['returned_to_sender', 'lost', 'return.lost']},
  {icon: 'close-circle-outline', tone: 'danger', kinds: ['cancelled_by_buyer', 'declined', 'store_suspended', 'sold_out', 'payment_expired', 'not_accepted', 'not_picked_up']},
  {icon: 'cash-check', tone: 'success', kinds: ['paid', 'refund_paid', 'payout_paid']},
  {icon: 'cash-clock', tone: 'gold', kinds: ['payment_short', 'refund_due', 'return.ruled_refund']},
  {icon: 'cash-remove', tone: 'danger', kinds: ['payment_failed', 'transfer_failed']},
  {icon: 'bank-outline', tone: 'gold', kinds: ['bank_account_needed', 'bank_account_added', 'bank_account_changed', 'refund_account_given']},
  {icon: 'shield-alert-outline', tone: 'gold', kinds: ['new_sign_in', 'identity_linked', 'data_exported']},
  {icon: 'broadcast', tone: 'primary', kinds: ['live_started']},
  {icon: 'video-off-outline', tone: 'danger', kinds: ['live_stopped']},
  {icon: 'headset', tone: 'success', kinds: ['chat_answered']},
  {icon: 'crown', tone: 'gold', kinds: ['membership_bought', 'membership_ending']},
  {icon: 'hand-coin-outline', tone: 'success', kinds: ['commission_earned']},
  {icon: 'cash-refund', tone: 'danger', kinds: ['membership_refunded', 'commission_reversed']},
  {icon: 'store-check-outline', tone: 'success', kinds: ['store_approved']},
  {icon: 'store-alert-outline', tone: 'danger', kinds: ['store_stopped']},
  {icon: 'keyboard-return', tone: 'gold', kinds: ['return.requested']},
  {icon: 'keyboard-return', tone: 'danger', kinds: ['return.rejected', 'return.ruled_out', 'return.lapsed']},
  {icon: 'star-outline', tone: 'gold', kinds: ['review_written', 'review_answered']},
  {icon: 'eye-off-outline', tone: 'danger', kinds: ['review_taken_down', 'product_taken_down', 'post_taken_down']},
  {icon: 'eye-check-outline', tone: 'success', kinds: ['review_restored', 'product_restored', 'post_restored']},
  {icon: 'forum-outline', tone: 'primary', kinds: ['post_replied', 'post_replied_by']},
  {icon: 'handshake-outline', tone: 'success', kinds: ['support_answered']},
  {icon: 'scale-balance', tone: 'gold', kinds: ['return.unanswered', 'return.appealed', 'return.disputed', 'return.undelivered']},
];

export function lookOf(kind: string): Look {
  const {icon, tone}: Look = looks.find(({kinds}) => kinds.includes(kind as NoticeKind)) ?? {
    icon: kind.startsWith('return.') ? 'keyboard-return' : 'bell-outline',
    tone: 'primary',
  };
  return {icon, tone};
}
