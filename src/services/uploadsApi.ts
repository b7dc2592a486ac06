import type {AnswerOf} from '../../models/route';
import {MINUTE} from '../../models/time';
import {uploadRoute} from '../../models/uploads';
import type {Photo} from '../device/photos';
import {api} from '.';

// Several photos share one mobile uplink, which the usual time-out would cut short.
const UPLOAD_TIME_OUT = 2 * MINUTE;

interface Upload {
  photo: Photo;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

export const {useUploadPhotoMutation} = api.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation<AnswerOf<typeof uploadRoute>, Upload>({
      query({photo, onProgress}) {
        const data = new FormData();
        data.append('file', photo.file as Blob);
        return {
          route: uploadRoute,
          request: {
            method: uploadRoute.method,
            url: uploadRoute.path,
            headers: {'Content-Type': 'multipart/form-data'},
            data,
            timeout: UPLOAD_TIME_OUT,
            onUploadProgress: ({progress = 0}) => onProgress?.(progress),
          },
        };
      },
    }),
  }),
});
