export type PhotoSource = 'library' | 'camera';

export interface Photo {
  /** Shows the photo before it is uploaded. */
  uri: string;
  /** The photo as this platform's `FormData` takes a file. */
  file: Blob | {uri: string; name: string; type: string};
}

export interface PickedPhotos {
  /** Empty when the user backs out, or there is a `problem`. */
  photos: Photo[];
  problem?: 'denied' | 'unavailable';
}

export interface PhotoPicker {
  /** Some pickers, such as older Android's, let the user choose more than `most`. */
  pick(source: PhotoSource, most: number): Promise<PickedPhotos>;
}
