import {z} from 'zod';
import {type BankAccountInput, bankAccountInputSchema} from '../../../../models/bankAccounts';
import {paragraphs} from '../../../../models/fields';
import {returnableQty} from '../../../../models/orderFlow';
import type {Order} from '../../../../models/orders';
import {reporting} from '../../../../models/problems';
import {LONGEST_RETURN_NOTE, type ReturnReason, returnReasons} from '../../../../models/returns';
import type {ReturnDraft} from '../../../features/returnDraftsSlice';
import {i18n} from '../../../locales';
import {bankAccountValues} from '../../bankAccount/BankAccountFields';
import type {BoughtLine} from '../returnWindow';

export type Values = Omit<ReturnDraft, 'photos' | 'toOtherAccount'> & {images: string[]};

export interface Checked extends Omit<Values, 'reasonCode' | 'refundAccount'> {
  reasonCode: ReturnReason;
  refundAccount: BankAccountInput | null;
}

/** An order of one line starts with one of it picked. */
export function blankDraft({items}: Order): ReturnDraft {
  return {
    quantities: Object.fromEntries(items.map(line => [line.variantId, Number(items.length === 1)])),
    reasonCode: null,
    note: '',
    refundAccount: bankAccountValues(),
    photos: [],
    toOtherAccount: false,
  };
}

/** Leaves out a line that has stopped being returnable since it was picked. */
export function pickedLines(
  order: Order,
  quantities: Values['quantities'],
  now: Date,
): BoughtLine[] {
  return order.items
    .filter(line => returnableQty(order.deliveredAt, line, now) > 0)
    .map(line => ({...line, qty: quantities[line.variantId] ?? 0}))
    .filter(line => line.qty > 0);
}

export function schemaFor(
  order: Order,
  now: Date,
  typesAccount: boolean,
): z.ZodType<Checked, Values> {
  return z
    .object({
      quantities: z
        .record(z.string(), z.int())
        .refine(
          picked => pickedLines(order, picked, now).length > 0,
          i18n.t('returnForm.pickLine'),
        ),
      reasonCode: z
        .enum(returnReasons)
        .nullable()
        .pipe(z.enum(returnReasons, i18n.t('returnForm.pickReason'))),
      note: paragraphs(0, LONGEST_RETURN_NOTE),
      images: z.array(z.string()),
      refundAccount: typesAccount
        ? bankAccountInputSchema
        : z.custom<BankAccountInput>().transform(() => null),
    })
    .refine(
      ({reasonCode, note}) => reasonCode !== 'other' || note,
      reporting('required', ['note']),
    );
}
