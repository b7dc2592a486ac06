import type {UploadSettings} from '../platform/uploadSettings';
import {type Files, filesInFolder} from './files';

/** The store of uploads that the settings choose. */
export async function openFiles(settings: UploadSettings): Promise<Files> {
  const {S3_URL: url, S3_BUCKET: name, S3_REGION: region} = settings;
  const {S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey} = settings;
  if (url && name && accessKeyId && secretAccessKey) {
    const {filesInBucket} = await import('./s3Files');
    return filesInBucket({url, name, region, accessKeyId, secretAccessKey});
  }
  if (!settings.UPLOADS_FOLDER) {
    throw new Error('The settings name no store for uploads.');
  }
  return filesInFolder(settings.UPLOADS_FOLDER);
}
