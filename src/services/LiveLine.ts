import type {LiveEvent, LiveFrame} from '../../models/liveComments';
import type {ServerMessage} from '../../models/socket';
import type {SocketLine} from '../device/socket';

interface Seat {
  liveId: string;
  onEvent(event: LiveEvent): void;
  onLost(): void;
}

/** Keeps the app's socket in a stream's room, across reconnections. */
export class LiveLine {
  private line?: SocketLine;
  private seat?: Seat;

  /** Stays in the room until the returned function is called, or another room is entered. */
  enter(seat: Seat): () => void {
    this.seat = seat;
    this.send('live.join');
    return () => {
      if (this.seat === seat) {
        this.send('live.leave');
        this.seat = undefined;
      }
    };
  }

  hear(message: ServerMessage, line: SocketLine): void {
    if (message.type === 'ready') {
      this.line = line;
      this.send('live.join');
    } else if ('liveId' in message && message.liveId === this.seat?.liveId) {
      this.seat.onEvent(message);
    }
  }

  lose(): void {
    this.line = undefined;
    this.seat?.onLost();
  }

  private send(type: LiveFrame['type']): void {
    if (this.seat) {
      this.line?.send(JSON.stringify({type, liveId: this.seat.liveId}));
    }
  }
}
