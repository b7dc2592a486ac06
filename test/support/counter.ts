import {randomInt} from 'node:crypto';
import {onTestFinished} from 'vitest';
import {demoPriceList} from '../../dev/demo/seedPriceList';
import {type HandEvent, recordParcelEventRoute} from '../../models/operatorShipping';
import {type PriceList, priceListRoute, savePriceListRoute} from '../../models/priceList';
import {handInOrderRoute} from '../../models/shipping';
import {vietnamDay} from '../../models/time';
import {carrierOverHttp} from '../../server/partners/carrier';
import {placedDeal} from './deals';
import type {Market} from './market';
import type {Seller} from './people';

export async function setPriceList({operator}: Market, changes?: Partial<PriceList>) {
  const {saved} = await operator.call(priceListRoute);
  const list = {...demoPriceList, ...changes};
  return operator.call(savePriceListRoute, {list, version: saved?.version ?? 0});
}

// A benchmark's kept market holds the codes of earlier runs.
let issued = randomInt(100_000_000, 900_000_000);

export function newTrackingCode() {
  return `EB${++issued}VN`;
}

/** Accepts a pending order and hands it in at the counter. */
export async function handIn(
  seller: Seller,
  order: {id: string},
  trackingCode = newTrackingCode(),
) {
  await seller.accept(order);
  return seller.call(handInOrderRoute, {id: order.id, trackingCode});
}

/** A COD order of 230,000 ₫ that has been handed in. */
export async function handedInDeal(market: Market) {
  const deal = await placedDeal(market);
  return {...deal, order: await handIn(deal.seller, deal.order)};
}

export function byHand(
  {operator, standIns}: Market,
  {trackingCode}: {trackingCode: string | null},
  code: HandEvent['code'],
  terms?: Partial<HandEvent>,
) {
  const day = vietnamDay(standIns.clock.now());
  return operator.send(recordParcelEventRoute, {trackingCode, code, day, note: 'Đã tra', ...terms});
}

/** As if the server were started again with a carrier's settings. Gives the way to undo it. */
export function connectCarrier({server: {context}, standIns: {carrier}}: Market) {
  function disconnect() {
    context.carrier = context.webhookSecrets.carrier = undefined;
  }
  context.carrier = carrierOverHttp(carrier.link);
  context.webhookSecrets.carrier = carrier.link.secret;
  onTestFinished(disconnect);
  return disconnect;
}

type Cells = (string | number)[];

function sheetOf(title: string, headings: string, rows: Cells[]) {
  const lines = rows.map((cells, at) => [at + 1, ...cells].map(cell => `"${cell}"`).join(','));
  return ['CÔNG TY CHUYỂN PHÁT MẪU', title, '', `STT,${headings}`, ...lines].join('\r\n');
}

/** Rows of a tracking code, a status and its date. */
export function statusSheet(rows: Cells[]) {
  return sheetOf('Hành trình bưu gửi', 'Mã vận đơn,Trạng thái,Ngày cập nhật', rows);
}

/** Rows of a tracking code, an amount and the day that it was paid. */
export function cashSheet(rows: Cells[]) {
  return sheetOf('Bảng đối soát', 'Mã vận đơn,Tiền thu hộ,Ngày thanh toán', rows);
}
