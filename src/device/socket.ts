export interface SocketEvents {
  onFrame(text: string): void;
  /** Also reports a connection that could not be made. */
  onClose(code?: number): void;
}

export interface SocketLine {
  send(text: string): void;
  close(): void;
}

export interface SocketTransport {
  open(url: string, events: SocketEvents): SocketLine;
}

/** Phones and browsers have the same WebSocket. */
export const webSockets: SocketTransport = {
  open(url, events) {
    const socket = new WebSocket(url);
    socket.onmessage = ({data}) => events.onFrame(String(data));
    socket.onclose = ({code}) => events.onClose(code);
    return socket;
  },
};
