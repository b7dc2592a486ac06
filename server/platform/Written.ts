import type {Page} from '../../models/paging';

/** UTF-8, a byte to a character. Vietnamese would otherwise take two, and be encoded on each send. */
function bytesOf(value: object): string {
  const json = JSON.stringify(value);
  return Buffer.byteLength(json) === json.length ? json : Buffer.from(json).toString('latin1');
}

function joined(first: string, second: string): string {
  const comma = first === '{}' || second === '{}' ? '' : ',';
  return first.slice(0, -1) + comma + second.slice(1);
}

/** An object as the JSON that is sent, which is small to keep and quick to send again. */
export class Written<Value extends object> {
  private constructor(private readonly bytes: string) {}

  static of<Value extends object>(value: Value): Written<Value> {
    return new Written(bytesOf(value));
  }

  static page<Item extends object, Rest extends Omit<Page<Item>, 'items'>>({
    items,
    ...rest
  }: Rest & {items: Written<Item>[]}): Written<Rest & {items: Item[]}> {
    return new Written(
      joined(`{"items":[${items.map(item => item.bytes).join()}]}`, bytesOf(rest)),
    );
  }

  get size(): number {
    return this.bytes.length;
  }

  /** With fields that it does not have yet. */
  with<More extends object>(more: More & {[Key in keyof Value]?: never}): Written<Value & More> {
    return new Written(joined(this.bytes, bytesOf(more)));
  }

  toBuffer(): Buffer {
    return Buffer.from(this.bytes, 'latin1');
  }

  read(): Value {
    return JSON.parse(this.toBuffer().toString());
  }
}
