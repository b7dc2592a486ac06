import {readFileSync} from 'node:fs';
import sharp, {type OverlayOptions} from 'sharp';

const SHEET = {width: 2000, height: 1800};
const GAP = 12;
const CAPTION = 22;

export interface Photo {
  path: string;
  caption: string;
  width: number;
  height: number;
}

type Placed = Photo & {left: number; top: number};

/** Each photo goes under the shortest column, and a new sheet begins when it would not fit. */
function arrange(photos: Photo[]) {
  const sheets: Placed[][] = [];
  let heights: number[] = [];
  for (const photo of photos) {
    const room = CAPTION + photo.height + GAP;
    if (Math.min(...heights) + room > SHEET.height) {
      sheets.push([]);
      heights = Array(Math.max(2, Math.floor(SHEET.width / (photo.width + GAP)))).fill(0);
    }
    const column = heights.indexOf(Math.min(...heights));
    sheets.at(-1)!.push({...photo, left: GAP + column * (photo.width + GAP), top: heights[column]});
    heights[column] += room;
  }
  return sheets;
}

function canvasFor(placed: Placed[], margin: number, background: string) {
  const width = Math.max(...placed.map(photo => photo.left + photo.width)) + margin;
  const height = Math.max(...placed.map(photo => photo.top + photo.height)) + CAPTION + margin;
  return sharp({create: {width, height, channels: 3, background}});
}

/** Writes `name-1.jpg`, `name-2.jpg` and so on. The photos must be equally wide. */
export async function writeContactSheets(name: string, photos: Photo[]) {
  for (const [at, placed] of arrange(photos).entries()) {
    const layers = placed.flatMap(({path, caption, left, top}): OverlayOptions[] => [
      {input: {text: {text: caption, font: 'sans bold 15', rgba: true}}, left, top: top + 4},
      // The server, which runs in this process, stops sharp from opening files.
      {input: readFileSync(path), left, top: top + CAPTION},
    ]);
    await canvasFor(placed, GAP, '#C9CEDC')
      .composite(layers)
      .jpeg({quality: 85})
      .toFile(`${name}-${String(at + 1).padStart(2, '0')}.jpg`);
  }
}
