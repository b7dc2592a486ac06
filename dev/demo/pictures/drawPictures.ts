import {execaNode} from 'execa';
import type {Shot} from './shots';

/** Draws in another process, because the server turns off sharp's SVG decoder in its own. */
export async function drawPictures(shots: Shot[]): Promise<(shot: Shot) => Buffer> {
  const {ipcOutput} = await execaNode(new URL('studio.ts', import.meta.url), {
    nodeOptions: ['--import', 'tsx'],
    ipcInput: shots,
  });
  const pictures = ipcOutput[0] as Buffer[];
  return shot => pictures[shots.indexOf(shot)] as Buffer;
}
