import {serverFile} from '../../platform/serverFile';

/** The files' paths. A server's own fonts may lack Vietnamese letters. */
export const fonts = {
  regular: serverFile('documents/fonts/BeVietnamPro-Regular.ttf'),
  bold: serverFile('documents/fonts/BeVietnamPro-Bold.ttf'),
};
