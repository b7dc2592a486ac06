import {z} from 'zod';
import {idSchema, lineOfText, momentSchema, reasonSchema} from './fields';
import {pageOf, pageQuerySchema} from './paging';
import {route} from './route';
import {storeSchema, storeStatuses} from './stores';

export const reviewedStoreSchema = storeSchema.extend({
  ownerPhone: z.string(),
  /** How many other stores gave the same registration number. */
  sameRegNumber: z.int(),
});
export type ReviewedStore = z.infer<typeof reviewedStoreSchema>;

export const auditActions = [
  'operator_added',
  'operator_removed',
  'store_approved',
  'store_suspended',
  'store_statement_exported',
  'transfer_started',
  'transfers_exported',
  'transfer_paid',
  'transfer_failed',
  'case_resolved',
  'sheet_uploaded',
  'sheet_mapped',
  'sheet_applied',
  'staffed_hours_set',
  'transfer_given_up',
  'chat_joined',
  'chat_handed_back',
  'live_stopped',
  'plan_offered',
  'plan_withdrawn',
  'referrals_on',
  'referrals_off',
  'membership_recorded',
  'membership_refunded',
  'price_list_saved',
  'carrier_word_set',
  'parcel_event_recorded',
  'tracking_code_corrected',
  'ruled_return',
  'ruled_refund',
  'ruled_out',
  'report_taken_down',
  'report_dismissed',
  'report_restored',
  'course_published',
  'course_hidden',
  'course_moved',
  'lesson_published',
  'lesson_hidden',
  'lesson_moved',
  'support_answered',
  'user_viewed',
  'order_viewed',
] as const;
export type AuditAction = (typeof auditActions)[number];

export const auditEntrySchema = z.object({
  id: idSchema,
  /** `null` for a command run on the server. */
  operatorPhone: z.string().nullable(),
  action: z.enum(auditActions),
  subjectId: idSchema.nullable(),
  /** What people call the subject: a store's name, a phone number. */
  subject: z.string(),
  note: z.string(),
  at: momentSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const storeQuerySchema = pageQuerySchema.extend({
  status: z.enum(storeStatuses).optional(),
  /** Part of a name, a registration number or the owner's phone. */
  q: lineOfText(0, 100).default(''),
});

export const reviewedStoresRoute = route({
  method: 'GET',
  path: '/operator/stores',
  summary: 'Stores, newest first',
  access: 'operator',
  query: storeQuerySchema,
  answer: pageOf(reviewedStoreSchema),
});

export const storeCountsRoute = route({
  method: 'GET',
  path: '/operator/stores/counts',
  summary: 'How many stores have each status',
  access: 'operator',
  answer: z.record(z.enum(storeStatuses), z.int()),
});

export const approveStoreRoute = route({
  method: 'POST',
  path: '/operator/stores/:id/approve',
  summary: 'Approve a pending store, or lift a suspension',
  access: 'operator',
  body: z.object({
    reason: lineOfText(0, 300).default(''),
    /** What the operator checked. If the owner has changed it since, nothing is approved. */
    checked: z.object({name: z.string().max(200), regNumber: z.string().max(32)}).optional(),
  }),
  answer: reviewedStoreSchema,
});

export const suspendStoreRoute = route({
  method: 'POST',
  path: '/operator/stores/:id/suspend',
  summary: 'Suspend or turn down a store: its products vanish and its pending orders are cancelled',
  access: 'operator',
  body: z.object({reason: reasonSchema}),
  answer: reviewedStoreSchema,
});

export const auditLogRoute = route({
  method: 'GET',
  path: '/operator/audit-log',
  summary: 'What operators did, newest first',
  access: 'operator',
  query: pageQuerySchema,
  answer: pageOf(auditEntrySchema),
});
