import {useRef, useState} from 'react';
import type {Photo} from '../../device/photos';
import {useUploadPhotoMutation} from '../../services/uploadsApi';

interface UploadState {
  photo: Photo;
  /** From 0 to 1, while it is under way. */
  progress?: number;
  failed?: boolean;
  /** Its address on the server, once it is there. */
  url?: string;
}

export interface PhotoUploads {
  /** By the photo's address on the phone. */
  states: Partial<Record<string, UploadState>>;
  start: (photo: Photo) => Promise<string>;
  /** The photos' addresses on the server, once they are all there. A failed one is sent again. */
  urlsOf: (uris: string[]) => Promise<string[]>;
}

/** Sends photos while the rest of a form is filled in. The form holds their local addresses. */
export function usePhotoUploads(): PhotoUploads {
  const [upload] = useUploadPhotoMutation();
  const [states, setStates] = useState<PhotoUploads['states']>({});
  const outcomes = useRef(new Map<string, () => Promise<string>>());

  async function send(photo: Photo): Promise<string> {
    const show = (state: Omit<UploadState, 'photo'>): void =>
      setStates(others => ({...others, [photo.uri]: {photo, ...state}}));
    show({progress: 0});
    try {
      const {url} = await upload({photo, onProgress: progress => show({progress})}).unwrap();
      show({url});
      return url;
    } catch (failure) {
      show({failed: true});
      outcomes.current.set(photo.uri, () => start(photo));
      throw failure;
    }
  }

  function start(photo: Photo): Promise<string> {
    const url = send(photo);
    outcomes.current.set(photo.uri, () => url);
    return url;
  }

  return {
    states,
    start,
    urlsOf: uris => Promise.all(uris.map(uri => outcomes.current.get(uri)?.() ?? uri)),
  };
}
