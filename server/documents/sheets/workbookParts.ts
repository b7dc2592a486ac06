import {SaxesParser} from 'saxes';
import {type Entry, fromBufferPromise} from 'yauzl';
import {Refusal} from '../../../models/refusals';

const MB = 2 ** 20;
const MOST_PARTS = 5000;
const MOST_UNPACKED = 120 * MB;
// A real sheet unpacks to about ten times its size.
const MOST_GROWTH = 200;
const LONGEST_TAG = MB;
const DEEPEST = 32;

type Attributes = Partial<Record<string, string>>;

/** Tags are named without their namespace's prefix. */
export interface Listener {
  open?(tag: string, attributes: Attributes, parent: string | undefined): void;
  text?(text: string, tag: string | undefined, parent: string | undefined): void;
  close?(tag: string): void;
}

export interface Parts {
  /** Tells the listener what an XML part holds, and pauses after each piece of it. */
  walk(name: string, listener: Listener): AsyncGenerator<void>;
  read(name: string, listener: Listener): Promise<void>;
}

async function* walkXml(xml: AsyncIterable<Buffer>, listener: Listener): AsyncGenerator<void> {
  const [parser, decoder] = [new SaxesParser(), new TextDecoder()];
  const path: string[] = [];
  let sinceTag = 0;
  const hear = (text: string): void => listener.text?.(text, path.at(-1), path.at(-2));
  parser.on('text', hear);
  parser.on('cdata', hear);
  parser.on('opentag', ({name, attributes}) => {
    const tag = name.slice(name.indexOf(':') + 1);
    listener.open?.(tag, attributes, path.at(-1));
    path.push(tag);
    sinceTag = 0;
  });
  parser.on('closetag', () => {
    const tag = path.pop() ?? '';
    listener.close?.(tag);
  });
  for await (const piece of xml) {
    sinceTag += piece.length;
    if (sinceTag > LONGEST_TAG || path.length > DEEPEST) {
      throw new Refusal('not_a_sheet', {field: 'file'});
    }
    parser.write(decoder.decode(piece, {stream: true}));
    yield;
  }
  parser.close();
}

function asRefusal(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('not_a_sheet', {field: 'file'});
}

/** The sizes that the archive declares are enough: yauzl stops at a part that outgrows its own. */
async function open(bytes: Buffer): Promise<Parts> {
  const zip = await fromBufferPromise(bytes);
  const entries = new Map<string, Entry>();
  let room = Math.min(MOST_UNPACKED, MB + bytes.length * MOST_GROWTH);
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName.toLowerCase(), entry);
    room -= entry.uncompressedSize;
    if (room < 0 || zip.entryCount > MOST_PARTS) {
      throw new Refusal('workbook_too_large', {field: 'file'});
    }
  }

  async function* walk(name: string, listener: Listener): AsyncGenerator<void> {
    const entry = entries.get(name.toLowerCase());
    // Each part is read once, however many sheets claim it.
    entries.delete(name.toLowerCase());
    try {
      yield* entry ? walkXml(await zip.openReadStreamPromise(entry), listener) : [];
    } catch (error) {
      asRefusal(error);
    }
  }

  return {
    walk,
    async read(name, listener) {
      const pieces = walk(name, listener);
      while (!(await pieces.next()).done) {}
    },
  };
}

export function openParts(bytes: Buffer): Promise<Parts> {
  return open(bytes).catch(asRefusal);
}
