import type {AnswerOf, Route} from '../../models/route';
import {MINUTE} from '../../models/time';
import {uploadRoute} from '../../models/uploads';
import type {Photo} from '../device/photos';
import {api} from '.';
import type {Call} from './calls';

// Several photos share one mobile uplink, which the usual time-out would cut short.
const UPLOAD_TIME_OUT = 2 * MINUTE;

export interface Upload {
  file: Photo['file'];
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

export function uploadTo(route: Route, {file, onProgress}: Upload, params?: object): Call {
  const data = new FormData();
  data.append('file', file as Blob);
  return {
    route,
    request: {
      method: route.method,
      url: route.path,
      params,
      headers: {'Content-Type': 'multipart/form-data'},
      data,
      timeout: UPLOAD_TIME_OUT,
      onUploadProgress: ({progress = 0}) => onProgress?.(progress),
    },
  };
}

export const {useUploadPhotoMutation} = api.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation<
      AnswerOf<typeof uploadRoute>,
      Omit<Upload, 'file'> & {photo: Photo}
    >({
      query: ({photo, onProgress}) => uploadTo(uploadRoute, {file: photo.file, onProgress}),
    }),
  }),
});
