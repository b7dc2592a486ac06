import {z} from 'zod';
import {idSchema, lineOfText, momentSchema, phoneSchema, reasonSchema, vndSchema} from './fields';
import {membershipSchema, planIdSchema, planSchema} from './memberships';
import {LARGEST_PAGE, pageOf, pageQuerySchema} from './paging';
import {reporting} from './problems';
import {referralCodeSchema} from './referrals';
import {route} from './route';

export const LOWEST_YEARLY_PRICE = 360_000;
export const LONGEST_PLAN_YEARS = 3;

const priceSchema = z.int().min(LOWEST_YEARLY_PRICE).max(100_000_000);

const planInputSchema = z
  .object({
    years: z.int().min(1).max(LONGEST_PLAN_YEARS),
    priceVnd: priceSchema,
    onSale: z.boolean(),
  })
  .refine(
    ({years, priceVnd}) => priceVnd >= years * LOWEST_YEARLY_PRICE,
    reporting('belowYearlyPrice', ['priceVnd']),
  );
export type PlanInput = z.output<typeof planInputSchema>;

const settingsSchema = z.object({plans: z.array(planSchema), referralsOn: z.boolean()});
export type MembershipSettings = z.infer<typeof settingsSchema>;

export const membershipSettingsRoute = route({
  method: 'GET',
  path: '/operator/memberships/settings',
  summary: 'Every plan, and whether referrals are on',
  access: 'operator',
  answer: settingsSchema,
});

export const savePlanRoute = route({
  method: 'PUT',
  path: '/operator/memberships/plans',
  summary: 'Add or change the plan of this many years',
  access: 'operator',
  body: planInputSchema,
  answer: settingsSchema,
});

export const switchReferralsRoute = route({
  method: 'PUT',
  path: '/operator/memberships/referrals',
  summary: 'Turn referrals on or off. Commissions already earned are still paid',
  access: 'operator',
  body: z.object({on: z.boolean()}),
  answer: settingsSchema,
});

const soldMembershipSchema = membershipSchema.extend({
  userPhone: z.string(),
  userName: z.string(),
  reference: z.string(),
  referrerPhone: z.string().nullable(),
  commissionVnd: vndSchema.nullable(),
  refundedAt: momentSchema.nullable(),
});
export type SoldMembership = z.infer<typeof soldMembershipSchema>;

const soldQuerySchema = pageQuerySchema.extend({
  /** A member's whole phone number, or a payment's whole reference. */
  q: lineOfText(0, 100).default(''),
});

export const soldMembershipsRoute = route({
  method: 'GET',
  path: '/operator/memberships',
  summary: 'Memberships, newest first',
  access: 'operator',
  query: soldQuerySchema,
  answer: pageOf(soldMembershipSchema),
});

const looseTransferSchema = z.object({
  id: idSchema,
  reference: z.string(),
  amountVnd: vndSchema,
  memo: z.string(),
  at: momentSchema,
});
export type LooseTransfer = z.infer<typeof looseTransferSchema>;

export const looseTransfersRoute = route({
  method: 'GET',
  path: '/operator/memberships/transfers',
  summary: 'Unmatched payments that are large enough to be for a membership, newest first',
  access: 'operator',
  query: pageQuerySchema,
  answer: pageOf(looseTransferSchema),
});

const transferRecordSchema = z
  .object({
    phone: phoneSchema,
    plan: planIdSchema,
    referralCode: referralCodeSchema,
    amountVnd: priceSchema,
    /** The unmatched payment that it is. */
    transferId: idSchema.nullable().default(null),
    /** Otherwise, its reference on the bank's statement. */
    reference: lineOfText(0, 100).default(''),
    /** The unmatched payments that the operator saw it is not. */
    ruledOut: z.array(idSchema).max(LARGEST_PAGE).default([]),
  })
  .refine(
    ({transferId, reference}) => transferId || reference,
    reporting('required', ['reference']),
  );
export type TransferRecord = z.output<typeof transferRecordSchema>;

export const recordMembershipRoute = route({
  method: 'POST',
  path: '/operator/memberships',
  summary: 'Record a membership paid by bank transfer',
  access: 'operator',
  body: transferRecordSchema,
  answer: soldMembershipSchema,
});

const refundOrderSchema = z.object({
  reason: reasonSchema,
  /** The billing service or the operator has given the money back already. */
  alreadyReturned: z.boolean().default(false),
});
export type RefundOrder = z.output<typeof refundOrderSchema>;

export const refundMembershipRoute = route({
  method: 'POST',
  path: '/operator/memberships/:id/refund',
  summary: 'Refund a membership, taking back its days and its commission',
  access: 'operator',
  body: refundOrderSchema,
  answer: soldMembershipSchema,
});

/** `TV 0912345678 GT K7M2QD`: thành viên and giới thiệu, in the 25 characters of a VietQR's memo. */
export function membershipMemo(phone: string, referralCode: string): string {
  return `TV ${phone.replace('+84', '0')}${referralCode && ` GT ${referralCode}`}`;
}

/** Banks change a memo's case and spacing, and wrap it in their own text. */
export function readMembershipMemo(
  memo: string,
): {phone: string; referralCode: string} | undefined {
  const [, digits, referralCode = ''] =
    /TV0(\d{9})(?:GT([A-Z\d]{6}))?/.exec(memo.toUpperCase().replace(/[^A-Z\d]/g, '')) ?? [];
  return digits ? {phone: `+84${digits}`, referralCode} : undefined;
}
