import type {FastifyReply} from 'fastify';

export interface Download {
  content: Buffer | string;
  mediaType: string;
  cacheControl?: string;
}

export function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  if (download.cacheControl) {
    reply.header('cache-control', download.cacheControl);
  }
  return reply.type(download.mediaType).send(download.content);
}
