import {z} from 'zod';

export const LARGEST_PAGE = 100;

export const pageQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(LARGEST_PAGE).default(20),
  cursor: z.string().max(500).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}
