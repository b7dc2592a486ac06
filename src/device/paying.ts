export interface WebPageProps {
  /** Where it starts. */
  url: string;
  title: string;
  /** Asked before the page, or a frame in it, goes anywhere. */
  mayLoad(url: string): boolean;
  /** `sender` is the address, or only the origin, of the page that posted it. */
  onMessage(data: string, sender: string): void;
  onLoad(): void;
  onFail(): void;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export interface ImageSaver {
  /** Lets the user keep a PNG, given as a data URI, or hand it to another app. */
  save(image: string, name: string): Promise<void>;
}

export interface Ticker {
  /** Gives the way to stop. */
  every(milliseconds: number, tick: () => void): () => void;
}

export const foregroundTicker: Ticker = {
  every(milliseconds, tick) {
    const timer = setInterval(tick, milliseconds);
    return () => clearInterval(timer);
  },
};
