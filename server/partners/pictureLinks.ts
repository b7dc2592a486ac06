import type {RequestFilteringAgentOptions} from 'request-filtering-agent';
import {SECOND} from '../../models/time';
import {LARGEST_UPLOAD_BYTES} from '../../models/uploads';

/** Gives nothing, and no reason, for a link that fails: a reason would tell what is behind it. */
export type FetchPicture = (link: string) => Promise<Buffer | undefined>;

/** The agents check each address as they connect to it, after its look-up and after a redirect. */
export function publicPictures(guard?: RequestFilteringAgentOptions): FetchPicture {
  return async link => {
    const {default: axios} = await import('axios');
    const filtering = await import('request-filtering-agent');
    return axios
      .get<Buffer>(link, {
        httpAgent: new filtering.RequestFilteringHttpAgent(guard),
        httpsAgent: new filtering.RequestFilteringHttpsAgent(guard),
        // A proxy's address would be checked in place of the picture's.
        proxy: false,
        maxRedirects: 3,
        maxContentLength: LARGEST_UPLOAD_BYTES,
        responseType: 'arraybuffer',
        headers: {accept: 'image/jpeg, image/png, image/webp'},
        signal: AbortSignal.timeout(10 * SECOND),
      })
      .then(
        ({data}) => data,
        () => undefined,
      );
  };
}
