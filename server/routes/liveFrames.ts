import limitConcurrency from 'p-limit';
import type {Language} from '../../models/language';
import type {LiveFrame} from '../../models/liveComments';
import {Refusal} from '../../models/refusals';
import {later, SECOND} from '../../models/time';
import {newId} from '../platform/ids';
import {addViewer, savePresence} from '../records/liveAudience';
import type {Context} from '../usecases/context';
import {visibleLive} from '../usecases/lives/showLives';
import {ROOMS_TOPIC} from '../usecases/steps/lives';
import {send} from './frames';
import {type Listener, type Member, openRoom, type Room} from './liveRoom';

const COUNT_STANDS_FOR = 10 * SECOND;

export interface Rooms {
  /** Gives what takes one socket's `live.join` and `live.leave`. `hearsAll` lasts until it joins. */
  admit(listener: Listener, language: Language, hearsAll: boolean): (frame: LiveFrame) => void;
  /** Counts this process's viewers, and tells each room what has changed. */
  refresh(): Promise<void>;
  /** Takes this process's viewers off the count, since they are about to join through another. */
  close(): Promise<void>;
}

function countViewers({members}: Room): number {
  return new Set([...members].filter(({isSeller}) => !isSeller).map(({userId}) => userId)).size;
}

export function openRooms(context: Context): Rooms {
  const {broadcast, database, clock, log} = context;
  const processId = newId();
  const rooms = new Map<string, Room>();
  const outsiders = new Set<Listener>();

  function roomOf(liveId: string): Room {
    const room = rooms.get(liveId) ?? openRoom(context, liveId, outsiders);
    rooms.set(liveId, room);
    return room;
  }

  broadcast.listen(ROOMS_TOPIC, ({vi: message}) => {
    if ('liveId' in message && (outsiders.size > 0 || rooms.has(message.liveId))) {
      roomOf(message.liveId).hear(message);
    }
  });

  function seat(liveId: string, member: Member): () => void {
    const room = roomOf(liveId);
    room.members.add(member);
    return () => room.members.delete(member);
  }

  const admit: Rooms['admit'] = (listener, language, hearsAll) => {
    const {socket, userId} = listener;
    let wanted: LiveFrame | undefined;
    let isJoining = false;
    let unseat: (() => void) | undefined;

    async function join(frame: LiveFrame): Promise<void> {
      const {liveId} = frame;
      const {ownerId, status} = await visibleLive(database, liveId, userId);
      if (status !== 'ended') {
        await addViewer(database, liveId, userId, clock.now());
      }
      if (wanted === frame) {
        unseat = seat(liveId, {socket, userId, isSeller: userId === ownerId});
        send(socket, {type: 'live.joined', liveId});
      }
    }

    function refuse({liveId}: LiveFrame, err: unknown): void {
      if (err instanceof Refusal) {
        send(socket, {type: 'live.refused', liveId, ...err.bodyIn(language)});
      } else {
        log.warn({err}, 'A room could not be joined');
        socket.terminate();
      }
    }

    // Only the latest wish is kept, so a flood of frames makes no queue.
    async function want(frame?: LiveFrame): Promise<void> {
      outsiders.delete(listener);
      unseat?.();
      wanted = frame;
      if (frame && !isJoining) {
        isJoining = true;
        await join(frame).catch(err => refuse(frame, err));
        isJoining = false;
        if (wanted !== frame) {
          void want(wanted);
        }
      }
    }

    if (hearsAll) {
      outsiders.add(listener);
    }
    socket.once('close', () => want());
    return frame => {
      if (frame.type === 'live.join') {
        void want(frame);
      } else if (frame.liveId === wanted?.liveId) {
        void want();
      }
    };
  };

  // One at a time, so that an older count is never saved over a newer.
  const inTurn = limitConcurrency(1);
  async function saveCounts(count: (room: Room) => number): Promise<Map<string, number>> {
    const counts = new Map([...rooms].map(([liveId, room]) => [liveId, count(room)]));
    if (counts.size > 0) {
      const until = later(clock.now(), COUNT_STANDS_FOR);
      await inTurn(savePresence, database, processId, counts, until);
    }
    return counts;
  }

  async function refresh(): Promise<void> {
    const counts = await saveCounts(countViewers);
    for (const [liveId, room] of rooms) {
      if (room.isHeard()) {
        await room.refresh();
      } else if (counts.get(liveId) === 0) {
        room.close();
        rooms.delete(liveId);
      }
    }
  }

  async function close(): Promise<void> {
    await saveCounts(() => 0).catch(err => log.warn({err}, 'Viewers were left on the count'));
  }

  return {admit, refresh, close};
}
