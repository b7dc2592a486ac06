import type {ChatMessage, ChatOrder, ChatThread} from '../../../models/chat';
import {defaultLanguage} from '../../../models/language';
import {found} from '../../../models/refusals';
import type {Queries} from '../../platform/database';
import type {MessageRow, ThreadRow} from '../../records/chats';
import {findOrder, readOrderEvents} from '../../records/orderViews';
import {readProductsOnSale} from '../../records/productViews';
import type {Context} from '../context';
import {showOrder} from '../steps/showOrders';
import {showProduct} from '../steps/showProducts';

type Cards = Pick<ChatMessage, 'products' | 'orders'>;

export function showThread(thread: ThreadRow): ChatThread {
  const {id, userId, mode, lastMessageAt, attended, replyUnseen} = thread;
  return {id, userId, mode, lastMessageAt, attended, replyUnseen};
}

async function readOrderCard(context: Context, db: Queries, id: string): Promise<ChatOrder> {
  const [row, events] = await Promise.all([findOrder(db, id), readOrderEvents(db, id)]);
  const {code, status, total, actions, items, createdAt} = showOrder(context, found(row), 'buyer');
  const title = items[0]?.title ?? '';
  return {id, code, status, total, actions, title, updatedAt: events.at(-1)?.at ?? createdAt};
}

export async function readCards(context: Context, db: Queries, rows: MessageRow[]): Promise<Cards> {
  const productIds = rows.flatMap(row => row.details.productIds ?? []);
  const orderIds = new Set(rows.flatMap(row => row.details.orderIds ?? []));
  const [products, orders] = await Promise.all([
    productIds.length > 0 ? readProductsOnSale(db, productIds) : [],
    Promise.all([...orderIds].map(id => readOrderCard(context, db, id))),
  ]);
  return {products: products.map(product => showProduct(context, product)), orders};
}

export function withCards({details, ...row}: MessageRow, cards: Cards): ChatMessage {
  const {productIds = [], orderIds = [], ...given} = details;
  return {
    ...row,
    language: defaultLanguage,
    suggestions: [],
    confirmCancel: null,
    offerHandoff: false,
    skill: null,
    switchedTo: null,
    byVoice: false,
    ...given,
    products: productIds.flatMap(id => cards.products.find(card => card.id === id) ?? []),
    orders: orderIds.flatMap(id => cards.orders.find(card => card.id === id) ?? []),
  };
}

export async function showMessage(
  context: Context,
  db: Queries,
  row: MessageRow,
): Promise<ChatMessage> {
  return withCards(row, await readCards(context, db, [row]));
}
