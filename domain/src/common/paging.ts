import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const limitMessage = `Ask for 1 to ${MAX_PAGE_SIZE} items.`;

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number(limitMessage)
    .int(limitMessage)
    .min(1, limitMessage)
    .max(MAX_PAGE_SIZE, limitMessage)
    .optional(),
});
export type PageQuery = z.output<typeof pageQuery>;
