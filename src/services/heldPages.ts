import type {Page} from '../../models/paging';

/** A page in the cache. One that is far from view has no items, only their ids. */
export interface HeldPage<Item> extends Page<Item> {
  shelved?: string;
}

export function shelvedPage({nextCursor}: Page<unknown>, ids: string[]): HeldPage<never> {
  // One string takes a third less memory than its parts.
  return {items: [], nextCursor, shelved: ids.join('\n')};
}

export function shelvedIds(page?: HeldPage<unknown>): string[] {
  return page?.shelved?.split('\n') ?? [];
}

export function idsOf(page?: HeldPage<{id: string}>): string[] {
  return [...(page?.items ?? []).map(({id}) => id), ...shelvedIds(page)];
}
