import type {WebSocket} from '@fastify/websocket';
import type {LiveEvent} from '../../models/liveComments';
import {found} from '../../models/refusals';
import type {ServerMessage} from '../../models/socket';
import {findLive, type LiveRow} from '../records/lives';
import type {Context} from '../usecases/context';
import {readRoomNews} from '../usecases/lives/readRoomNews';
import {forOthers, forViewer, studioTopic} from '../usecases/lives/showComments';
import {frameOf, sendFrame} from './frames';

const GATHER_MS = 100;
const OVERHEARD: ServerMessage['type'][] = ['live.comment', 'live.hide', 'live.pin'];

export interface Listener {
  socket: WebSocket;
  userId: string;
}

export interface Member extends Listener {
  isSeller: boolean;
}

/** Those who watch one stream through this process. */
export interface Room {
  members: Set<Member>;
  hear(message: ServerMessage): void;
  isHeard(): boolean;
  /** Reads how the stream stands, and tells what has changed. */
  refresh(): Promise<void>;
  close(): void;
}

interface Waiting {
  message: ServerMessage;
  forAll: boolean;
}

/** One frame serves all but the seller and the authors in the batch, who see more. */
function deliver(members: Iterable<Member>, batch: Waiting[]): void {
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

/** `outsiders` have joined no room, and hear the comments and pins of all. */
export function openRoom(context: Context, liveId: string, outsiders: Set<Listener>): Room {
  const {broadcast, database, log} = context;
  const members = new Set<Member>();
  const batch: Waiting[] = [];
  const lastTold = new Map<LiveEvent['type'], string>();
  let live: LiveRow | undefined;
  let reading = Promise.resolve();

  function flush(): void {
    const waiting = batch.splice(0);
    deliver(members, waiting);
    if (outsiders.size > 0) {
      deliver(
        Array.from(outsiders, one => ({...one, isSeller: one.userId === live?.ownerId})),
        waiting.filter(({message}) => OVERHEARD.includes(message.type)),
      );
    }
  }

  function tell(message: ServerMessage, forAll: boolean): void {
    if (batch.push({message, forAll}) === 1) {
      setTimeout(() => firstReading.then(flush), GATHER_MS);
    }
  }

  async function tellChanges(): Promise<void> {
    const hasSeller = [...members].some(({isSeller}) => isSeller);
    live = found(await findLive(database, liveId));
    for (const event of await readRoomNews(context, live, hasSeller)) {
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

  const firstReading = refresh();
  return {
    members,
    hear: message => (message.type === 'live.state' ? refresh() : tell(message, true)),
    isHeard: () => members.size > 0 || (outsiders.size > 0 && (!live || live.status === 'live')),
    refresh,
    close: broadcast.listen(studioTopic(liveId), ({vi: message}) => tell(message, false)),
  };
}
