import {z} from 'zod';
import {acrossSettings, needAllOrNone} from './readSettings';

const bucketNames = ['S3_URL', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

export const oneStoreOfUploads = acrossSettings((given, complain) => {
  needAllOrNone(bucketNames, given, complain);
  const hasBucket = bucketNames.some(name => given[name]);
  if (hasBucket && given.UPLOADS_FOLDER) {
    complain('UPLOADS_FOLDER', 'must not be set together with an S3 store');
  } else if (!hasBucket && !given.UPLOADS_FOLDER) {
    complain('UPLOADS_FOLDER', 'is not set, nor is S3_URL');
  }
});

export const uploadSettings = z
  .object({
    UPLOADS_FOLDER: z.string().optional(),
    S3_URL: z.url({protocol: /^https?$/, error: 'must start with http:// or https://'}).optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
  })
  .superRefine(...oneStoreOfUploads);
export type UploadSettings = z.output<typeof uploadSettings>;
