import type {WebSocket} from '@fastify/websocket';
import type {Language} from '../../models/language';
import type {LiveFrame} from '../../models/liveComments';
import {Refusal} from '../../models/refusals';
import {later, SECOND} from '../../models/time';
import {newId} from '../platform/ids';
import {addViewer, savePresence} from '../records/liveAudience';
import type {Context} from '../usecases/context';
import {visibleLive} from '../usecases/lives/showLives';
import {send} from './frames';
import {type Member, openRoom, type Room} from './liveRoom';

const COUNT_STANDS_FOR = 10 * SECOND;

export interface Rooms {
  /** Gives what takes one socket's `live.join` and `live.leave`. */
  admit(socket: WebSocket, userId: string, language: Language): (frame: LiveFrame) => void;
  /** Counts this process's viewers, and tells each room what has changed. */
  refresh(): Promise<void>;
}

function countViewers({members}: Room): number {
  return new Set([...members].filter(({isSeller}) => !isSeller).map(({userId}) => userId)).size;
}

export function openRooms(context: Context): Rooms {
  const {database, clock, log} = context;
  const processId = newId();
  const rooms = new Map<string, Room>();

  function seat(liveId: string, member: Member): () => void {
    const room = rooms.get(liveId) ?? openRoom(context, liveId);
    rooms.set(liveId, room);
    room.members.add(member);
    return () => room.members.delete(member);
  }

  const admit: Rooms['admit'] = (socket, userId, language) => {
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

    socket.once('close', () => want());
    return frame => {
      if (frame.type === 'live.join') {
        void want(frame);
      } else if (frame.liveId === wanted?.liveId) {
        void want();
      }
    };
  };

  async function refresh(): Promise<void> {
    if (rooms.size === 0) {
      return;
    }
    const counts = new Map([...rooms].map(([liveId, room]) => [liveId, countViewers(room)]));
    await savePresence(database, processId, counts, later(clock.now(), COUNT_STANDS_FOR));
    for (const [liveId, room] of rooms) {
      if (room.members.size > 0) {
        await room.refresh();
      } else if (counts.get(liveId) === 0) {
        room.close();
        rooms.delete(liveId);
      }
    }
  }

  return {admit, refresh};
}
