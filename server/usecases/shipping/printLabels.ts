import type {SignedLink} from '../../../models/fields';
import {originLink} from '../../../models/origin';
import {found} from '../../../models/refusals';
import {later, MINUTE} from '../../../models/time';
import type {Label} from '../../documents/labels/label';
import type {Download} from '../../platform/http/downloads';
import {findOrder} from '../../records/orderViews';
import {issueOriginCode} from '../../records/origins';
import {readShipment} from '../../records/shipments';
import type {Context, Seller} from '../context';
import {checkLink, signLink} from '../steps/signedLinks';
import {readyToShip} from './readyToShip';

const LINK_LIFETIME = 15 * MINUTE;

async function labelOf({database, clock, publicUrl}: Context, id: string): Promise<Label> {
  const [order, {parcel, trackingCode}, originCode] = await Promise.all([
    findOrder(database, id),
    readShipment(database, id),
    issueOriginCode(database, id, clock.now()),
  ]);
  const {code, storeName, note, items: lines, createdAt} = found(order);
  const origin = {code: originCode, link: originLink(publicUrl, originCode)};
  return {
    code,
    storeName,
    note,
    lines,
    createdAt,
    parcel,
    origin,
    trackingCode,
  };
}

async function labelsOf(context: Context, ids: string[]): Promise<Download> {
  // The PDF and barcode libraries are large, so a server loads them only once it prints.
  const {renderLabels} = await import('../../documents/labels/renderLabels');
  return renderLabels(await Promise.all(ids.map(id => labelOf(context, id))));
}

export async function printLabel(context: Context, seller: Seller, id: string): Promise<Download> {
  await readyToShip(context, seller, id);
  return labelsOf(context, [id]);
}

export async function linkToLabels(
  context: Context,
  seller: Seller,
  ids: string[],
): Promise<{url: string}> {
  await Promise.all(ids.map(id => readyToShip(context, seller, id)));
  const orders = ids.join('.');
  const link = signLink(context, `labels ${orders}`, later(context.clock.now(), LINK_LIFETIME));
  return {url: `${context.publicUrl}/labels.pdf?orders=${orders}&${link}`};
}

export function printLinkedLabels(
  context: Context,
  link: SignedLink & {orders: string},
): Promise<Download> {
  checkLink(context, `labels ${link.orders}`, link);
  return labelsOf(context, link.orders.split('.'));
}
