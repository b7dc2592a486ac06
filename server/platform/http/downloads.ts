import type {Readable} from 'node:stream';
import type {FastifyReply} from 'fastify';

export interface Download {
  content: Buffer | string | Readable;
  mediaType: string;
  headers?: Record<string, string>;
}

export function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  return reply
    .headers(download.headers ?? {})
    .type(download.mediaType)
    .send(download.content);
}
