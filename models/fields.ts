import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import {z} from 'zod';
import {reporting} from './problems';

export const idSchema = z.guid().toLowerCase();
export const momentSchema = z.iso.datetime();
export const daySchema = z.iso.date();
export const vndSchema = z.int().min(0);
export const doneSchema = z.object({});
export type Done = z.infer<typeof doneSchema>;

/** The part of an address that opens something private for a while, without a token. */
export const signedLinkSchema = z.object({
  expires: z.coerce.number<number>().int().default(0),
  signature: z.string().max(100).default(''),
});
export type SignedLink = z.output<typeof signedLinkSchema>;

// Control characters, half a surrogate pair, and the marks that reverse the text around them.
// eslint-disable-next-line no-control-regex
const unreadable = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff\u202d\u202e]/u;

function text(min: number, max: number, tidy: (typed: string) => string): z.ZodString {
  return z
    .string()
    .overwrite(typed => tidy(typed.normalize('NFC').replace(/\u200b/g, '')).trim())
    .min(min)
    .max(max)
    .refine(value => !unreadable.test(value), reporting('unreadableText'));
}

/** One line of text, kept as NFC with single spaces. */
export function lineOfText(min: number, max: number): z.ZodString {
  return text(min, max, typed => typed.replace(/\s+/g, ' '));
}

export function paragraphs(min: number, max: number): z.ZodString {
  return text(min, max, typed => typed.replace(/\r\n?/g, '\n'));
}

/** A partner's words, cleaned and cut short, because refusing them would lose their event. */
export function reportedText(max: number): z.ZodType<string, string | null | undefined> {
  return z
    .string()
    .nullish()
    .transform(words =>
      (words ?? '').normalize('NFC').slice(0, max).split(unreadable).join(' ').trim(),
    );
}

export const reasonSchema = lineOfText(1, 300);

/** A Vietnamese mobile number in E.164, however it was typed. */
export function normalizePhone(typed: string): string | undefined {
  // A number copied from a phone's contacts arrives wrapped in invisible direction marks.
  const visible = typed.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim();
  const parsed = parsePhoneNumberFromString(visible, {defaultCountry: 'VN', extract: false});
  return parsed?.isValid() && /^\+84[35789]\d{8}$/.test(parsed.number) ? parsed.number : undefined;
}

/** `0912 345 678`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+84(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');
}

/** `•••• 678`, for the audit log, which nothing can be erased from. */
export function maskedPhone(phone: string): string {
  return `•••• ${phone.slice(-3)}`;
}

export const phoneSchema = z
  .string()
  .max(32)
  .transform((typed, context) => {
    const phone = normalizePhone(typed);
    if (phone === undefined) {
      context.addIssue({code: 'custom', ...reporting('phone', [])});
    }
    return phone ?? z.NEVER;
  });

/** Reports each item of a list whose `field` repeats an earlier item's. */
export function withoutRepeats<Field extends string>(
  field: Field,
): (items: Partial<Record<Field, string>>[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const seen = new Set<string | undefined>();
    items.forEach((item, index) => {
      const value = item[field]?.toLowerCase();
      if (value && seen.has(value)) {
        context.addIssue({code: 'custom', ...reporting('repeated', [index, field])});
      }
      seen.add(value);
    });
  };
}
