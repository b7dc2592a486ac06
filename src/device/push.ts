export interface PushMessage {
  /** The screen that it opens, as a path: `orders/ID`. */
  link: string;
  /** Its entry in the inbox, if it has one. */
  id?: string;
  /** The user pressed it. Otherwise it has only arrived. */
  pressed: boolean;
}

/** Notifications that the system shows, outside the app. */
export interface PushService {
  /** Asks for the user's permission. The app calls it whenever it starts signed in, or signs in. */
  register(): Promise<void>;
  /** Also reports the press that started the app. Gives the way to stop listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
