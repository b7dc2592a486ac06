import {createRequire} from 'node:module';
import type {IconifyJSON} from '@iconify-json/fluent-emoji';
import {getOneMessage, sendMessage} from 'execa';
import sharp from 'sharp';
import {type Shot, tints} from './shots';

const SIDE = 800;
const OBJECT_SIDE = 520;

const {icons}: IconifyJSON = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji/icons.json',
);

function svg(side: number, viewBox: string, body: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="${viewBox}">${body}</svg>`,
  );
}

function backdrop({tint, closeUp}: Shot): Buffer {
  const [middle, edge] = tints[tint];
  return svg(
    SIDE,
    '0 0 100 100',
    `<radialGradient id="light" cy=".42" r=".75">
      <stop stop-color="${middle}"/><stop offset="1" stop-color="${edge}"/>
    </radialGradient>
    <radialGradient id="shadow">
      <stop stop-opacity=".24"/><stop offset=".55" stop-opacity=".12"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <rect width="100" height="100" fill="url(#light)"/>
    ${closeUp ? '' : '<ellipse cx="50" cy="81" rx="30" ry="5" fill="url(#shadow)"/>'}`,
  );
}

async function draw(shot: Shot): Promise<Buffer> {
  const body = icons[shot.icon]?.body;
  if (!body) {
    throw new Error(`There is no illustration named ${shot.icon}.`);
  }
  const framed = shot.closeUp ? svg(SIDE, '8 1 23 23', body) : svg(OBJECT_SIDE, '0 0 32 32', body);
  const {data, info} = await sharp(framed)
    .modulate({hue: shot.hue ?? 0})
    .blur(0.7) // The illustrations' inner shadows leave stepped edges.
    .raw()
    .toBuffer({resolveWithObject: true});
  return sharp(backdrop(shot))
    .composite([{input: data, raw: {width: info.width, height: info.height, channels: 4}}])
    .jpeg({quality: 95, chromaSubsampling: '4:4:4'})
    .toBuffer();
}

await sendMessage(await Promise.all(((await getOneMessage()) as Shot[]).map(draw)));
