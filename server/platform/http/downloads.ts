import type {FastifyReply} from 'fastify';

export interface Download {
  content: Buffer | string;
  mediaType: string;
  headers?: Record<string, string>;
}

export function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  return reply
    .headers(download.headers ?? {})
    .type(download.mediaType)
    .send(download.content);
}
