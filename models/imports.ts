import {z} from 'zod';
import {idSchema, momentSchema, signedLinkSchema, vndSchema} from './fields';
import {defaultLanguage, languages} from './language';
import {pageOf, pageQuerySchema} from './paging';
import {route} from './route';
import {newProductSchema, weightSchema} from './sellerProducts';
import {LARGEST_SHEET_MB, WORKBOOK_TYPE} from './sheets';

export const LONGEST_SKU = 100;
/** How many products and problems a brief answer holds. */
export const IMPORT_SAMPLE = 5;

const previewVariantSchema = z.object({
  /** The line of the file, counted from 1. */
  row: z.int(),
  sku: z.string().optional(),
  label: z.string(),
  price: vndSchema,
  /** Null clears it. */
  memberPrice: vndSchema.nullish(),
  /** What is on the shelf. */
  stock: z.int(),
  weightGrams: z.int().optional(),
});
export type SheetVariant = z.infer<typeof previewVariantSchema>;

/** A product as a file gives it. What is missing stays as it is, or is the seller's to choose. */
export interface SheetProduct {
  title: string;
  code?: string;
  /** The SKU that KiotViet gathers its variants under. */
  parentSku?: string;
  description?: string;
  category?: string;
  returnDays?: number;
  links: string[];
  variants: SheetVariant[];
}

const importProblemSchema = z.object({
  id: z.string(),
  row: z.int(),
  /** Null when it is about the whole row. */
  column: z.string().nullable(),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importChoicesSchema = newProductSchema
  .pick({category: true, returnDays: true})
  .extend({weightGrams: weightSchema});
export type ImportChoices = Partial<z.output<typeof importChoicesSchema>>;

export const importFormats = ['kiotviet', 'shopee', 'plain'] as const;

const previewSchema = z.object({
  format: z.enum(importFormats),
  productCount: z.int(),
  variantCount: z.int(),
  /** How many of the products the store did not have. */
  newCount: z.int(),
  /** What some new product or variant lacks, and applying must therefore be given. */
  needs: z.array(importChoicesSchema.keyof()),
  products: z.array(z.object({title: z.string(), variants: z.array(previewVariantSchema)})),
});
export type ImportPreview = z.infer<typeof previewSchema>;

const importSchema = previewSchema.extend({
  id: idSchema,
  status: z.enum(['previewed', 'applying', 'publishing', 'done', 'failed']),
  /** How many products applying or publishing has been through. */
  progress: z.int(),
  added: z.int(),
  updated: z.int(),
  createdAt: momentSchema,
});
export type Import = z.infer<typeof importSchema>;

const importDetailSchema = importSchema.extend({
  problems: z.array(importProblemSchema),
  problemCount: z.int(),
  /** Products whose pictures are still being fetched. */
  awaitingPictures: z.int(),
  /** Once it is done: how many of its products could be published. */
  drafts: z.int(),
});
export type ImportDetail = z.infer<typeof importDetailSchema>;

export const previewImportRoute = route({
  method: 'POST',
  path: '/seller/imports',
  summary: 'Read a CSV or XLSX catalogue, changing nothing. Rows with a problem are left out',
  access: 'seller',
  query: z.object({
    /** `brief` gives only the first few products and problems. */
    view: z.enum(['whole', 'brief']).default('whole'),
  }),
  upload: true,
  largestUploadMb: LARGEST_SHEET_MB,
  answer: importDetailSchema,
});

export const importsRoute = route({
  method: 'GET',
  path: '/seller/imports',
  summary: 'My recent imports, newest first',
  access: 'seller',
  query: pageQuerySchema,
  answer: pageOf(importSchema),
});

export const importRoute = route({
  method: 'GET',
  path: '/seller/imports/:id',
  summary: 'Where an import stands, with its first few products and problems',
  access: 'seller',
  answer: importDetailSchema,
});

export const importProblemsRoute = route({
  method: 'GET',
  path: '/seller/imports/:id/problems',
  summary: "An import's problems, by row",
  access: 'seller',
  query: pageQuerySchema,
  answer: pageOf(importProblemSchema),
});

export const applyImportRoute = route({
  method: 'POST',
  path: '/seller/imports/:id/apply',
  summary: 'Apply a preview in the background, with what its `needs` names',
  access: 'seller',
  body: importChoicesSchema.partial(),
  answer: importDetailSchema,
});

export const publishImportRoute = route({
  method: 'POST',
  path: '/seller/imports/:id/publish',
  summary: "Publish the drafts among a finished import's products, in the background",
  access: 'seller',
  answer: importDetailSchema,
});

export const catalogueLinkRoute = route({
  method: 'GET',
  path: '/seller/catalogue-link',
  summary: 'A short-lived link to my catalogue as a workbook',
  access: 'seller',
  answer: z.object({url: z.string()}),
});

export const catalogueFileRoute = route({
  method: 'GET',
  path: '/catalogues/:id',
  summary:
    "A store's catalogue as a workbook that imports unchanged. It needs its link's signature",
  access: 'guest',
  query: signedLinkSchema.extend({language: z.enum(languages).default(defaultLanguage)}),
  answer: z.unknown(),
  download: WORKBOOK_TYPE,
});
