import {z} from 'zod';
import {daySchema, doneSchema, lineOfText, reasonSchema, reportedText} from './fields';
import {reporting} from './problems';
import {route} from './route';
import {handInSchema} from './shipping';
import {trackingCodes} from './webhooks';

export const MOST_WORDS_AT_ONCE = 100;

const cleanWordSchema = reportedText(100);

/** Marks are kept: “đã hoàn” is sent back, and “đã hoãn” is put off. */
export function carrierWordOf(written: string): string {
  return cleanWordSchema.parse(written).toLowerCase().replace(/\s+/g, ' ');
}

const carrierWordSchema = z.object({
  word: lineOfText(1, 200).overwrite(carrierWordOf),
  /** With `null` its rows are passed over. */
  step: z.enum(trackingCodes).nullable(),
});
export type CarrierWord = z.infer<typeof carrierWordSchema>;

export const carrierWordsRoute = route({
  method: 'GET',
  path: '/operator/carrier-words',
  summary: "What each status in the carrier's sheets means",
  access: 'operator',
  answer: z.object({words: z.array(carrierWordSchema)}),
});

export const saveCarrierWordsRoute = route({
  ...carrierWordsRoute,
  method: 'PUT',
  summary: 'Give these statuses a meaning, for every sheet from now on',
  body: z.object({words: z.array(carrierWordSchema).min(1).max(MOST_WORDS_AT_ONCE)}),
});

export const unknownWordsRoute = route({
  method: 'GET',
  path: '/operator/sheets/:id/unknown-statuses',
  summary: "The statuses in a carrier's sheet that had no meaning, the commonest first",
  access: 'operator',
  answer: z.object({words: z.array(z.object({word: z.string(), rows: z.int()}))}),
});

export const parcelEventCodes = [...trackingCodes, 'cod_remitted'] as const;

export const handEventSchema = z
  .object({
    trackingCode: lineOfText(1, 60),
    code: z.enum(parcelEventCodes),
    /** In Vietnam. */
    day: daySchema,
    amountVnd: z.int().min(1).max(1_000_000_000_000).nullish(),
    /** For the audit log. Buyers and sellers do not see it. */
    note: reasonSchema,
  })
  .refine(
    ({code, amountVnd}) => code !== 'cod_remitted' || amountVnd,
    reporting('required', ['amountVnd']),
  );
export type HandEvent = z.output<typeof handEventSchema>;

export const recordParcelEventRoute = route({
  method: 'POST',
  path: '/operator/parcel-events',
  summary: "Record by hand one of a parcel's steps, or its cash",
  access: 'operator',
  body: handEventSchema,
  answer: doneSchema,
});

export const codeCorrectionSchema = handInSchema.extend({
  /** As its sender entered it. */
  mistyped: lineOfText(1, 60),
  note: reasonSchema,
});
export type CodeCorrection = z.output<typeof codeCorrectionSchema>;

export const correctTrackingCodeRoute = route({
  method: 'POST',
  path: '/operator/tracking-codes',
  summary: 'Correct the code that a seller or a buyer gave a parcel, unless it has been confirmed',
  access: 'operator',
  body: codeCorrectionSchema,
  answer: doneSchema,
});
