import {randomInt, randomUUID} from 'node:crypto';
import {confirmEmailRoute, editMeRoute, requestEmailCodeRoute} from '../../models/accounts';
import {acceptOrderRoute} from '../../models/orders';
import {approveStoreRoute} from '../../models/operator';
import {recordMembershipRoute} from '../../models/operatorMemberships';
import {checkOriginAsUserRoute} from '../../models/origin';
import {addAddressRoute} from '../../models/places';
import {reportContentRoute} from '../../models/reports';
import {replyToReviewRoute, writeReviewRoute} from '../../models/reviews';
import {DAY} from '../../models/time';
import {uploadRoute} from '../../models/uploads';
import {handedOff} from './chats';
import type {Person} from './Client';
import {askedForSupport, posted, replied} from './community';
import {signInByCode, ticketFrom} from './identity';
import type {Market} from './market';
import {bankReports, recordOf} from './members';
import {takeReturnTo} from './returnStages';
import {fromNewDevice, originCodeOf, reported} from './reviews';
import {bankAccount, inHanoi, inSaigon, newPhone, photoFile} from './samples';
import {commented, onAir} from './streams';

const digits = () => String(randomInt(1e11, 1e12));

/** Values that occur nowhere else, so that any copy of one can be found. */
function tracesOf(...more: string[]): Record<string, string> {
  const words = ['name', 'recipient', 'line', 'device', ...more];
  return {
    ...Object.fromEntries(words.map(word => [word, `${word.toUpperCase()}${digits()}`])),
    email: `${digits()}@mail.example`,
    linked: `${digits()}@id.example`,
    placePhone: newPhone(),
    bankNumber: digits(),
  };
}

const placeOf = (place, {recipient, line, placePhone}) => ({
  ...place,
  recipient,
  line,
  phone: placePhone,
});
const upload = async (person: Person) =>
  (await person.call(uploadRoute, {file: await photoFile()})).url;

export async function addEmail({standIns}: Market, person: Person, email: string) {
  await person.call(requestEmailCodeRoute, {email});
  const [code] = standIns.mail.letters.find(({to}) => to === email).text.match(/\d{6}/);
  await person.call(confirmEmailRoute, {email, code});
}

/** A buyer and a seller who have used most of the product together, with nothing left open. */
export async function livedIn(market: Market) {
  const ofBuyer = {
    ...tracesOf(
      'chat',
      'comment',
      'note',
      'memo',
      'reason',
      'review',
      'complaint',
      'post',
      'supportRequest',
    ),
    refundNumber: digits(),
  };
  const ofSeller = {
    ...tracesOf('about', 'reply', 'groupReply', 'streamTitle'),
    regNumber: `001${digits().slice(3)}`,
  };
  const {about, regNumber} = ofSeller;
  const seller = await market.pendingSeller({about, regNumber, pickup: placeOf(inHanoi, ofSeller)});
  // With a key, an answer is stored under the one who asked.
  await market.operator.call(approveStoreRoute, {id: seller.store.id}, {key: randomUUID()});
  const buyer = await market.buyer();
  buyer.address = await buyer.call(addAddressRoute, placeOf(inSaigon, ofBuyer), {
    key: randomUUID(),
  });
  for (const [person, own] of [
    [buyer, ofBuyer],
    [seller, ofSeller],
  ]) {
    own.phone = person.phone;
    await person.call(editMeRoute, {displayName: own.name});
    await person.saveBankAccount({number: own.bankNumber});
    await addEmail(market, person, own.email);
    const ticket = await ticketFrom(market, {email: own.linked});
    await signInByCode(market, {phone: own.phone, device: own.device, ticket});
  }

  const record = recordOf(buyer);
  await bankReports(market, ofBuyer.memo, record.reference);
  await market.operator.call(recordMembershipRoute, record, {key: randomUUID()});

  const photos = {
    buyer: [await upload(buyer), await upload(buyer)],
    seller: [await upload(seller)],
  };
  const product = await seller.list({images: [await upload(seller)]});
  const notes = {[seller.store.id]: ofBuyer.note};
  const order = await buyer.order(product, 2, {paymentMethod: 'bank', notes});
  const payment = await buyer.startPayment(order);
  await market.reportPayment(payment, {memo: `${ofBuyer.memo} ${payment.reference}`});
  await market.reportParcel(
    await seller.call(acceptOrderRoute, {id: order.id}, {key: randomUUID()}),
    'delivered',
  );
  await buyer.call(checkOriginAsUserRoute, fromNewDevice(await originCodeOf(market, order)));

  const review = await buyer.call(writeReviewRoute, {
    id: order.id,
    variantId: product.variants[0].id,
    stars: 4,
    text: ofBuyer.review,
    photos: [photos.buyer[0]],
  });
  await seller.call(replyToReviewRoute, {id: review.id, text: ofSeller.reply}, {key: randomUUID()});
  await reported(market, 'review', review);
  await buyer.call(reportContentRoute, {
    kind: 'product',
    subject: product.id,
    reason: 'other',
    note: ofBuyer.complaint,
  });

  const post = await posted(buyer, ofBuyer.post);
  await reported(market, 'post', post);
  await reported(market, 'reply', await replied(seller, post, ofSeller.groupReply));
  await replied(buyer, await posted(await market.newcomer()));
  await askedForSupport(buyer, ofBuyer.supportRequest);
  await handedOff(buyer, ofBuyer.chat);
  await commented(
    buyer,
    await onAir(seller, [product], {title: ofSeller.streamTitle}),
    ofBuyer.comment,
  );

  const request = await buyer.requestReturn(order, {
    qty: 1,
    reason: ofBuyer.reason,
    photos: [photos.buyer[1]],
    refundAccount: {...bankAccount, number: ofBuyer.refundNumber},
  });
  await takeReturnTo(market, {buyer, seller, request}, 'refunded');
  await market.advance(11 * DAY);
  await market.payOut(seller);
  return {buyer, seller, product, order, photos, traces: {buyer: ofBuyer, seller: ofSeller}};
}
