import type {Notification} from '../../models/notifications';
import type {ServerMessage} from '../../models/socket';
import {SECOND} from '../../models/time';
import type {Tag} from '.';

const QUIET_MS = 100;
const LONGEST_WAIT = 2 * SECOND;

/** What a run of messages comes to. */
export interface News {
  outdated: Tag[];
  notifications: Notification[];
}

function subjectsOf({kind}: Notification): Tag[] {
  if (kind === 'new_sign_in') {
    return ['Security'];
  }
  if (kind.startsWith('live_')) {
    return ['Live', 'Reminder'];
  }
  if (kind.startsWith('post_')) {
    return ['Post'];
  }
  if (kind === 'support_answered') {
    return ['SupportRequest'];
  }
  if (/^(import|stock)_/.test(kind)) {
    return ['Import', 'Product'];
  }
  if (/^(review|product)_/.test(kind)) {
    return ['Review', 'Product'];
  }
  return ['store_approved', 'store_stopped'].includes(kind)
    ? ['Store', 'Product', 'Me']
    : ['Order', 'Money'];
}

function outdatedBy(message: ServerMessage): Tag[] {
  switch (message.type) {
    case 'ready':
      return [
        'Inbox',
        'Chat',
        'Order',
        'Return',
        'Money',
        'Review',
        'Post',
        'SupportRequest',
        'Store',
        'Me',
      ];
    case 'order.event':
      return ['Order', 'Money'];
    case 'chat.message':
    case 'chat.inbox':
      return ['Chat'];
    case 'return.event':
      return ['Return', 'Order', 'Money'];
    case 'notification':
      if (message.notification.link === 'membership') {
        return ['Inbox', 'Me', 'Cart', 'Money'];
      }
      return ['Inbox', ...subjectsOf(message.notification)];
    default:
      // A ping, or a message from a server that is newer than this app.
      return [];
  }
}

/** Holds messages back until they pause, so that fifty events cause one refetch. */
export function gatherNews(report: (news: News) => void): {
  add(message: ServerMessage): void;
  discard(): void;
} {
  let held: ServerMessage[] = [];
  let dueAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function release(): void {
    const messages = held;
    held = [];
    report({
      outdated: [...new Set(messages.flatMap(outdatedBy))],
      notifications: messages.flatMap(one => (one.type === 'notification' ? one.notification : [])),
    });
  }

  return {
    add(message) {
      if (outdatedBy(message).length === 0) {
        return;
      }
      if (held.push(message) === 1) {
        dueAt = Date.now() + LONGEST_WAIT;
      }
      clearTimeout(timer);
      timer = setTimeout(release, Math.min(QUIET_MS, dueAt - Date.now()));
    },
    discard: () => clearTimeout(timer),
  };
}
