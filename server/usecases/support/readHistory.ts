import {z} from 'zod';
import type {ChatMessage} from '../../../models/chat';
import type {Page, PageQuery} from '../../../models/paging';
import {mapPage, pageFrom, readCursor} from '../../platform/cursors';
import {readMessages} from '../../records/chats';
import type {Context} from '../context';
import {readCards, withCards} from './showChat';

export async function readHistory(
  context: Context,
  {id, lastPosition}: {id: string; lastPosition: number},
  query: PageQuery,
): Promise<Page<ChatMessage>> {
  const before = Math.min(readCursor(query, z.int32()) ?? Infinity, lastPosition + 1);
  const rows = await readMessages(context.database, id, before, query.limit + 1);
  const page = pageFrom(rows, query, row => row.position);
  const cards = await readCards(context, context.database, page.items);
  return mapPage(page, row => withCards(row, cards));
}
