import type {FastifyRequest} from 'fastify';
import Negotiator from 'negotiator';
import {defaultLanguage, type Language, languages} from '../../../models/language';
import {invalidField, Refusal} from '../../../models/refusals';
import {LARGEST_UPLOAD_MB} from '../../../models/uploads';

const LONGEST_KEY = 255;

export function languageOf(request: FastifyRequest): Language {
  const preferred = new Negotiator(request).language([...languages]);
  return languages.find(language => language === preferred) ?? defaultLanguage;
}

export function bearerTokenOf(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function idempotencyKeyOf(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString();
  if (key && key.length > LONGEST_KEY) {
    throw invalidField('Idempotency-Key', {code: 'tooLong', values: {limit: LONGEST_KEY}});
  }
  return key || undefined;
}

/** Without the empty values that a cleared filter sends. */
export function queryOf(request: FastifyRequest): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(request.query ?? {}).filter(([, value]) => value !== ''),
  );
}

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const CODE = /^[\w-]+$/;

/** A path whose id or code is malformed names nothing. */
export function paramsOf(request: FastifyRequest): Record<string, string> {
  const params = request.params as Record<string, string>;
  if (
    !Object.entries(params).every(([name, value]) => (/id$/i.test(name) ? ID : CODE).test(value))
  ) {
    throw new Refusal('not_found');
  }
  return params;
}

function isDiskFailure(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** A temporary file, gone when the request ends, so that uploads that wait hold no memory. */
export async function fileOf(
  request: FastifyRequest,
  largestMb = LARGEST_UPLOAD_MB,
): Promise<string> {
  const {log} = request;
  // The plugin logs a sender's mistake as an error, now and again when the request ends.
  request.log = log.child({}, {level: 'silent'});
  try {
    const limits = {fileSize: largestMb * 2 ** 20};
    const [part] = request.isMultipart() ? (await request.saveRequestFiles({limits})).files : [];
    if (part?.fieldname === 'file') {
      request.log = log;
      return part.filepath;
    }
  } catch (error) {
    if (isDiskFailure(error)) {
      request.log = log;
      throw error;
    }
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new Refusal('too_large', {values: {limit: `${largestMb} MB`}, field: 'file'})
      : new Refusal('unreadable_request', {field: 'file'});
  }
  throw invalidField('file', 'required');
}
