import {z} from 'zod';
import {pathOf, route} from './route';

/** Facebook's size for a large preview. JPEG, because not every chat app reads WebP. */
export const PREVIEW = {width: 1200, height: 630, mediaType: 'image/jpeg'};

const file = {method: 'GET', access: 'guest', answer: z.unknown()} as const;

export const productPageRoute = route({
  ...file,
  path: '/p/:id',
  summary: 'The page behind a shared product',
  download: 'text/html',
});

export const storePageRoute = route({
  ...file,
  path: '/s/:id',
  summary: 'The page behind a shared store',
  download: 'text/html',
});

export function productLink(publicUrl: string, id: string): string {
  return publicUrl + pathOf(productPageRoute, {id});
}

export function storeLink(publicUrl: string, id: string): string {
  return publicUrl + pathOf(storePageRoute, {id});
}

export const previewRoute = route({
  ...file,
  path: '/pictures/:id/preview.jpg',
  summary: "A public picture, framed for a link's preview",
  download: PREVIEW.mediaType,
});

export const coverRoute = route({
  ...file,
  path: '/cover.jpg',
  summary: 'The preview of a link that has no picture of its own',
  download: PREVIEW.mediaType,
});

export const androidLinksRoute = route({
  ...file,
  path: '/.well-known/assetlinks.json',
  summary: 'Lets the Android app open shared links. Not found until its certificate is set',
});

export const appleLinksRoute = route({
  ...file,
  path: '/.well-known/apple-app-site-association',
  summary: 'Lets the iOS app open shared links. Not found until its team is set',
});
