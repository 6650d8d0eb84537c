import { z } from 'zod';
import { wholeNumberField } from './fields';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const LOST_PLACE = 'This list has lost its place. Load it again.';

export const pageQuery = z.object({
  cursor: z.string(LOST_PLACE).max(2000).optional(),
  limit: wholeNumberField(1, MAX_PAGE_SIZE).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;
