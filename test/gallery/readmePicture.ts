import sharp from 'sharp';

const [WIDTH, HEIGHT, GAP] = [390, 844, 20];

/** Left to right, as scene and kind. */
export const readmeShots = [
  ['Home', 'filled-vi-dark-390'],
  ['Product', 'filled-vi-dark-390'],
  ['LiveRoom', 'filled-vi-dark-390'],
  ['Order', 'filled-vi-dark-390'],
  ['Overview', 'filled-en-light-390'],
];

export async function writeReadmePicture(paths: string[]) {
  const width = GAP + paths.length * (WIDTH + GAP);
  await sharp({create: {width, height: HEIGHT + 2 * GAP, channels: 3, background: '#DBDEEA'}})
    .composite(paths.map((input, at) => ({input, left: GAP + at * (WIDTH + GAP), top: GAP})))
    .webp({quality: 85})
    .toFile('docs/screens.webp');
}
