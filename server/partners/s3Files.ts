import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import {SECOND} from '../../models/time';
import type {Files} from './files';

export interface Bucket {
  url: string;
  name: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** For one call, with its retries. */
  timeoutMs?: number;
}

export function s3ClientOf({url, region, accessKeyId, secretAccessKey}: Bucket): S3Client {
  return new S3Client({
    endpoint: url,
    region,
    credentials: {accessKeyId, secretAccessKey},
    // A self-hosted store has no host name for each bucket, and may not know the newer checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
}

export function filesInBucket(bucket: Bucket): Files {
  const client = s3ClientOf(bucket);
  const {name: Bucket, timeoutMs = 10 * SECOND} = bucket;
  const inTime = (): {abortSignal: AbortSignal} => ({abortSignal: AbortSignal.timeout(timeoutMs)});
  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({Bucket, Key, Body}), inTime());
    },
    async get(Key) {
      const {Body} = await client.send(new GetObjectCommand({Bucket, Key}), inTime());
      if (!Body) {
        throw new Error(`The store gave ${Key} without its bytes.`);
      }
      return Buffer.from(await Body.transformToByteArray());
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({Bucket, Key}), inTime());
    },
  };
}
