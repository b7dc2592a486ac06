import {z} from 'zod';
import {idSchema, momentSchema} from './fields';

export const transferStatuses = ['due', 'sending', 'paid'] as const;
export type TransferStatus = (typeof transferStatuses)[number];

/** Money that the market owes to a user: a payout of earnings, or a refund. */
export const transferSchema = z.object({
  id: idSchema,
  reason: z.enum([
    'earnings',
    'cancelled',
    'return',
    'short',
    'excess',
    'double',
    'late',
    'membership',
  ]),
  /** Below zero while refunds exceed what a store has earned since its last payout. */
  amountVnd: z.int(),
  /** `sending`: an operator has taken it to the bank, so its amount and account are fixed. */
  status: z.enum(transferStatuses),
  /** Why a transfer that is due cannot be taken to the bank. */
  waitingFor: z.enum(['gateway', 'balance', 'suspension', 'account', 'account_change']).nullable(),
  createdAt: momentSchema,
  paidAt: momentSchema.nullable(),
});
export type Transfer = z.infer<typeof transferSchema>;
export type RefundReason = Exclude<Transfer['reason'], 'earnings'>;
