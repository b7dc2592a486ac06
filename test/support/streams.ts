import {onAirRoute} from '../../dev/contracts/lives';
import {liveCommentsRoute, postLiveCommentRoute} from '../../models/liveComments';
import {createLiveRoute, type LiveInput, type LiveStudio} from '../../models/lives';
import type {Person} from './Client';
import {listenAs} from './sockets';

type Named = {id: string};

export function planned(seller: Person, pins: Named[], terms?: Partial<LiveInput>) {
  const pinnedProductIds = pins.map(({id}) => id);
  return seller.call(createLiveRoute, {title: 'Mở lò', pinnedProductIds, aiReply: false, ...terms});
}

/** Its video is the demo clip. */
export async function onAir(seller: Person, pins: Named[], terms?: Partial<LiveInput>) {
  const live = await planned(seller, pins, terms);
  await seller.call(onAirRoute, {id: live.id});
  return live;
}

export function commented(person: Person, {id}: Named, text = 'Đẹp quá') {
  return person.call(postLiveCommentRoute, {id, text});
}

/** Oldest first. */
export async function commentsFor(person: Person, {id}: Named) {
  return (await person.everyItem(liveCommentsRoute, {id})).reverse();
}

export async function joined(person: {url: string; accessToken?: string}, {id: liveId}: Named) {
  const line = await listenAs(person);
  line.socket.send(JSON.stringify({type: 'live.join', liveId}));
  await line.hears({type: 'live.joined', liveId});
  return line;
}

/** What MediaMTX asks when a phone publishes with this stream's key. */
export function publishRequestOf({id, publishing}: LiveStudio) {
  return {action: 'publish', path: `live/${id}`, query: publishing.streamKey.split('?')[1]};
}
