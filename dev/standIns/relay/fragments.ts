const HEADER = 8;

interface Box {
  type: string;
  body: Buffer;
  end: number;
}

/** A `moof` and its `mdat`, which a player can start from once it has the `init`. */
export interface Fragment {
  init: Buffer;
  bytes: Buffer;
  seconds: number;
}

/** The whole boxes at the start of some MP4 bytes. */
function boxesIn(bytes: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let start = 0; start + HEADER <= bytes.length;) {
    const end = start + bytes.readUInt32BE(start);
    if (end < start + HEADER) {
      throw new Error('This is not a fragmented MP4.');
    }
    if (end <= bytes.length) {
      const type = bytes.toString('latin1', start + 4, start + HEADER);
      boxes.push({type, body: bytes.subarray(start + HEADER, end), end});
    }
    start = end;
  }
  return boxes;
}

/** The bodies of the boxes at a path, such as `moov`, `trak`. */
function bodiesAt(bytes: Buffer, ...[type, ...deeper]: string[]): Buffer[] {
  return type
    ? boxesIn(bytes).flatMap(box => (box.type === type ? bodiesAt(box.body, ...deeper) : []))
    : [bytes];
}

function bodyAt(bytes: Buffer, ...path: string[]): Buffer {
  const [body] = bodiesAt(bytes, ...path);
  if (!body) {
    throw new Error(`This MP4 has no ${path.join('/')}.`);
  }
  return body;
}

/** A track's id in `tkhd`, or its ticks a second in `mdhd`. Both follow two dates. */
function fieldAfterDates(body: Buffer): number {
  return body.readUInt32BE(body[0] === 1 ? 20 : 12);
}

/** How many bytes the fields of four bytes that these flags announce take. */
function announced(body: Buffer, ...flags: number[]): number {
  // eslint-disable-next-line no-bitwise
  return 4 * flags.filter(flag => body.readUInt32BE(0) & flag).length;
}

function ticksOf(traf: Buffer): number {
  const [header, run] = [bodyAt(traf, 'tfhd'), bodyAt(traf, 'trun')];
  const samples = run.readUInt32BE(4);
  if (!announced(run, 0x100)) {
    return samples * header.readUInt32BE(8 + announced(header, 0x1, 0x1, 0x2));
  }
  const [first, step] = [8 + announced(run, 0x1, 0x4), announced(run, 0x100, 0x200, 0x400, 0x800)];
  let ticks = 0;
  for (let sample = 0; sample < samples; sample++) {
    ticks += run.readUInt32BE(first + sample * step);
  }
  return ticks;
}

function secondsOf(init: Buffer, fragment: Buffer): number {
  const traf = bodyAt(fragment, 'moof', 'traf');
  const trackId = bodyAt(traf, 'tfhd').readUInt32BE(4);
  const track = bodiesAt(init, 'moov', 'trak').filter(
    trak => fieldAfterDates(bodyAt(trak, 'tkhd')) === trackId,
  );
  return ticksOf(traf) / fieldAfterDates(bodyAt(Buffer.concat(track), 'mdia', 'mdhd'));
}

/** Takes a recording in pieces that are cut anywhere, and gives each fragment once it is whole. */
export function createSplitter(): (piece: Buffer) => Fragment[] {
  let pending = Buffer.alloc(0);
  let init = pending;
  return piece => {
    pending = Buffer.concat([pending, piece]);
    const fragments: Fragment[] = [];
    let taken = 0;
    for (const {type, end} of boxesIn(pending).filter(box => ['moov', 'mdat'].includes(box.type))) {
      const bytes = pending.subarray(taken, end);
      taken = end;
      if (type === 'moov') {
        init = bytes;
      } else {
        fragments.push({init, bytes, seconds: secondsOf(init, bytes)});
      }
    }
    pending = pending.subarray(taken);
    return fragments;
  };
}

/** A copy of a fragment with one track, timed to follow that many of its own length. */
export function placedAfter(fragment: Fragment, count: number): Fragment {
  const bytes = Buffer.from(fragment.bytes);
  const traf = bodyAt(bytes, 'moof', 'traf');
  bodyAt(traf, 'tfdt').writeBigUInt64BE(BigInt(count * ticksOf(traf)), 4);
  return {...fragment, bytes};
}
