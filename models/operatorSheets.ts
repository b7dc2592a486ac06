import {z} from 'zod';
import {idSchema, momentSchema, reportedText} from './fields';
import {pageOf, pageQuerySchema} from './paging';
import {route} from './route';
import {LARGEST_SHEET_MB} from './sheets';

export const sheetKindNames = ['bank', 'parcel_statuses', 'parcel_cash'] as const;
export type SheetKindName = (typeof sheetKindNames)[number];

export const dateOrders = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

export const SHEETS_KEPT_DAYS = 30;

const nameSchema = z.string().regex(/^[\p{L}\p{N}#_]{1,200}$/u);

export const sheetMappingSchema = z.object({
  /** The key of each field's column. */
  columns: z.record(nameSchema, nameSchema),
  /** How to read `01/02/2027` in a file where no date shows it. With `null` it is a problem. */
  dateOrder: z.enum(dateOrders).nullable().default(null),
});
export type SheetMapping = z.output<typeof sheetMappingSchema>;

const sheetColumnSchema = z.object({
  key: z.string(),
  /** As a spreadsheet names it. */
  letter: z.string(),
  heading: z.string(),
  samples: z.array(z.string()),
});
export type SheetColumn = z.infer<typeof sheetColumnSchema>;

const outcomeSchema = z.object({
  name: z.string(),
  title: z.string(),
  tone: z.enum(['success', 'primary', 'gold', 'danger', 'text']),
  count: z.int(),
  totalVnd: z.int().nullable(),
});
export type SheetOutcome = z.infer<typeof outcomeSchema>;

export const sheetUploadSchema = z.object({
  id: idSchema,
  kind: z.enum(sheetKindNames),
  name: z.string(),
  status: z.enum(['unmapped', 'previewed', 'applying', 'applied']),
  createdAt: momentSchema,
  /** What its rows will do or, once it is applied, what they did. */
  outcomes: z.array(outcomeSchema),
  /** Rows that will change something and have not yet. */
  toApply: z.int(),
  firstAt: momentSchema.nullable(),
  lastAt: momentSchema.nullable(),
});
export type SheetUpload = z.infer<typeof sheetUploadSchema>;

export const sheetDetailSchema = sheetUploadSchema.extend({
  fields: z.array(z.object({name: z.string(), label: z.string(), required: z.boolean()})),
  columns: z.array(sheetColumnSchema),
  /** What applying it does beyond its rows, such as cancelling orders. */
  warning: z.string().nullable(),
  /** A guess while it is `unmapped`. */
  mapping: sheetMappingSchema,
});
export type SheetDetail = z.infer<typeof sheetDetailSchema>;

const sheetRowSchema = z.object({
  id: z.string(),
  /** Where a spreadsheet shows it. */
  row: z.int(),
  outcome: z.string(),
  /** What the row is about, such as an order's code. */
  subject: z.string(),
  at: momentSchema.nullable(),
  /** False where the file gives only the day. */
  hasTime: z.boolean(),
  amountVnd: z.int().nullable(),
  /** The file's own words. */
  detail: z.string(),
  note: z.string(),
});
export type SheetFinding = z.infer<typeof sheetRowSchema>;

const kindSchema = z.enum(sheetKindNames);

export const uploadSheetRoute = route({
  method: 'POST',
  path: '/operator/sheets',
  summary: "Read a bank's or carrier's CSV or XLSX. Columns that were mapped before are previewed",
  access: 'operator',
  query: z.object({kind: kindSchema, name: reportedText(200)}),
  upload: true,
  largestUploadMb: LARGEST_SHEET_MB,
  answer: sheetDetailSchema,
});

export const sheetUploadsRoute = route({
  method: 'GET',
  path: '/operator/sheets',
  summary: 'Recent sheets of one kind, newest first',
  access: 'operator',
  query: pageQuerySchema.extend({kind: kindSchema}),
  answer: pageOf(sheetUploadSchema),
});

export const sheetUploadRoute = route({
  method: 'GET',
  path: '/operator/sheets/:id',
  summary: 'Where a sheet stands, with its columns',
  access: 'operator',
  answer: sheetDetailSchema,
});

export const mapSheetRoute = route({
  method: 'PUT',
  path: '/operator/sheets/:id/mapping',
  summary: 'Say which column is which, for this file and others with its headings, and preview it',
  access: 'operator',
  body: sheetMappingSchema,
  answer: sheetDetailSchema,
});

export const sheetRowsRoute = route({
  method: 'GET',
  path: '/operator/sheets/:id/rows',
  summary: 'What each row of a sheet will do, or did',
  access: 'operator',
  query: pageQuerySchema.extend({outcome: nameSchema.optional()}),
  answer: pageOf(sheetRowSchema),
});

export const applySheetRoute = route({
  method: 'POST',
  path: '/operator/sheets/:id/apply',
  summary: 'Apply a previewed sheet in the background. Rows with a problem are left out',
  access: 'operator',
  answer: sheetDetailSchema,
});
