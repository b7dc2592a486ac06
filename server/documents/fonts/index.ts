import {fileURLToPath} from 'node:url';

/** The files' paths. A server's own fonts may lack Vietnamese letters. */
export const fonts = {
  regular: fileURLToPath(new URL('BeVietnamPro-Regular.ttf', import.meta.url)),
  bold: fileURLToPath(new URL('BeVietnamPro-Bold.ttf', import.meta.url)),
};
