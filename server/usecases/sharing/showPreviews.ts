import {readFile} from 'node:fs/promises';
import limitConcurrency from 'p-limit';
import {Refusal} from '../../../models/refusals';
import {PREVIEW} from '../../../models/sharing';
import type {Download} from '../../platform/http/downloads';
import {serverFile} from '../../platform/serverFile';
import type {Context} from '../context';
import {readPicture} from '../uploads/readPicture';

const {width, height, mediaType} = PREVIEW;
/** With no signature, a private picture is not found. */
const UNSIGNED = {size: 'full', expires: 0, signature: ''} as const;
const MOST_WAITING = 50;
const inTurn = limitConcurrency(1);

function asDownload(content: Buffer): Download {
  return {content, mediaType, headers: {'cache-control': 'public, max-age=604800'}};
}

export async function showCover(): Promise<Download> {
  return asDownload(await readFile(serverFile('documents/sharedPages/cover.jpg')));
}

/** A chat app would crop a square photo, so it is set whole on its own main colour. */
export function showPreview(context: Context, id: string): Promise<Download> {
  if (inTurn.pendingCount >= MOST_WAITING) {
    throw new Refusal('too_many_requests', {values: {seconds: 5}, retryAfterSeconds: 5});
  }
  return inTurn(async () => {
    const {content} = await readPicture(context, id, UNSIGNED);
    const {sharp} = await import('../uploads/imageLibrary');
    const {dominant} = await sharp(await sharp(content).resize(64, 64).toBuffer()).stats();
    const framed = sharp(content).resize(width, height, {fit: 'contain', background: dominant});
    return asDownload(await framed.jpeg({quality: 80}).toBuffer());
  });
}
