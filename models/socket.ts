import type {ChatEvent} from './chat';
import type {LiveEvent} from './liveComments';
import type {Notification} from './notifications';
import type {OrderStatus} from './orderFlow';
import type {OrderEvent} from './orders';

export const SOCKET_PATH = '/ws';

/** The close code for a token that is missing, has expired or was signed out. */
export const SOCKET_SIGNED_OUT = 4401;

/** The server sends `ping` this often, so a client can tell a dead connection from a quiet one. */
export const SOCKET_PING_SECONDS = 25;

/** A frame holds one of these, or an array of them. */
export type ServerMessage =
  /** From here on nothing is missed, so this is the moment to refetch. */
  | {type: 'ready'}
  | {type: 'ping'}
  | ChatEvent
  | LiveEvent
  | ({type: 'order.event'; checkoutId: string; status: OrderStatus} & OrderEvent)
  | {type: 'return.event'; returnId: string; orderId: string; code: string}
  | {type: 'notification'; notification: Notification};
