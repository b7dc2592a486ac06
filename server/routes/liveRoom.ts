import type {WebSocket} from '@fastify/websocket';
import type {LiveEvent} from '../../models/liveComments';
import type {ServerMessage} from '../../models/socket';
import type {Context} from '../usecases/context';
import {readRoomNews} from '../usecases/lives/readRoomNews';
import {forOthers, forViewer, studioTopic} from '../usecases/lives/showComments';
import {roomTopic} from '../usecases/steps/lives';
import {frameOf, sendFrame} from './frames';

const GATHER_MS = 100;

export interface Member {
  socket: WebSocket;
  userId: string;
  isSeller: boolean;
}

/** Those who watch one stream through this process. */
export interface Room {
  members: Set<Member>;
  /** Reads how the stream stands, and tells what has changed. */
  refresh(): Promise<void>;
  close(): void;
}

interface Waiting {
  message: ServerMessage;
  forAll: boolean;
}

/** One frame serves all but the seller and the authors in the batch, who see more. */
function deliver(members: Set<Member>, batch: Waiting[]): void {
  const open = batch.filter(({forAll}) => forAll).map(({message}) => message);
  const shown = open.map(one => (one.type === 'live.comment' ? forOthers(one) : one));
  const byAuthor = new Map<string, ServerMessage[]>();
  open.forEach((one, at) => {
    if (one.type === 'live.comment' && one.authorId) {
      const own = byAuthor.get(one.authorId) ?? shown;
      byAuthor.set(one.authorId, own.with(at, forViewer(one, one.authorId)));
    }
  });

  const common = frameOf(shown);
  for (const {socket, userId, isSeller} of members) {
    const own = isSeller ? batch.map(({message}) => message) : byAuthor.get(userId);
    if ((own ?? shown).length > 0) {
      sendFrame(socket, own ? frameOf(own) : common);
    }
  }
}

export function openRoom(context: Context, liveId: string): Room {
  const {broadcast, log} = context;
  const members = new Set<Member>();
  const batch: Waiting[] = [];
  const lastTold = new Map<LiveEvent['type'], string>();
  let reading = Promise.resolve();

  function tell(message: ServerMessage, forAll: boolean): void {
    if (batch.push({message, forAll}) === 1) {
      setTimeout(() => deliver(members, batch.splice(0)), GATHER_MS);
    }
  }

  async function tellChanges(): Promise<void> {
    const hasSeller = [...members].some(({isSeller}) => isSeller);
    for (const event of await readRoomNews(context, liveId, hasSeller)) {
      const told = JSON.stringify(event);
      if (told !== lastTold.get(event.type)) {
        lastTold.set(event.type, told);
        tell(event, event.type !== 'live.summary');
      }
    }
  }

  // One at a time, so that an older reading is never told after a newer.
  const refresh = (): Promise<void> =>
    (reading = reading.then(tellChanges).catch(err => log.warn({err}, 'A room was not read')));

  const subscriptions = [
    broadcast.listen(roomTopic(liveId), ({vi: message}) =>
      message.type === 'ready' ? refresh() : tell(message, true),
    ),
    broadcast.listen(studioTopic(liveId), ({vi: message}) => tell(message, false)),
  ];
  return {members, refresh, close: () => subscriptions.forEach(stop => stop())};
}
