import axios, {AxiosError, type AxiosRequestConfig, HttpStatusCode, isAxiosError} from 'axios';
import type {Language} from '../../models/language';
import {type Failure, refusalSchema} from '../../models/refusals';
import {SECOND} from '../../models/time';
import type {ServerAddress} from '../device';

const TIME_OUT = 15 * SECOND;
const MOST_TRIES = 3;
const LONGEST_PAUSE = 5 * SECOND;

export type Request = AxiosRequestConfig<unknown> & {method: string; url: string};
export type Outcome<Data = unknown> =
  {data: Data; error?: undefined} | {data?: undefined; error: Failure};
export type Http = <Data>(request: Request) => Promise<Outcome<Data>>;

export function isRefusal(outcome: Outcome, ...statuses: number[]): boolean {
  return outcome.error?.kind === 'refused' && statuses.includes(outcome.error.status);
}

export function withHeader(request: Request, name: string, value: string): Request {
  return {...request, headers: {...request.headers, [name]: value}};
}

function failureFrom({response, code}: AxiosError): Failure {
  if (!response) {
    return {kind: code === AxiosError.ETIMEDOUT ? 'timeout' : 'network'};
  }
  // A 4xx in any other shape came from a proxy or a Wi-Fi portal, and says nothing to the user.
  const refusal = refusalSchema.safeParse(response.data);
  return refusal.success && response.status < 500
    ? {kind: 'refused', status: response.status, ...refusal.data}
    : {kind: 'server'};
}

/** A proxy answers 502 for a server that has died, and gives the next try to another. */
function pauseAskedBy({response}: AxiosError): number {
  if (response?.status === HttpStatusCode.BadGateway) {
    return SECOND;
  }
  const refusal = refusalSchema.safeParse(response?.data).data;
  return refusal?.code === 'busy' ? (refusal.retryAfterSeconds ?? Infinity) * SECOND : Infinity;
}

/** A late PUT or DELETE could undo a newer one, so only reads and POSTs are sent again unasked. */
function pauseBeforeRetry({method}: Request, error: AxiosError): number | undefined {
  const pause = pauseAskedBy(error);
  // Partly random, so that a crowd that was turned away together does not come back together.
  return pause <= LONGEST_PAUSE && ['GET', 'POST'].includes(method)
    ? pause * (1 + Math.random() / 2)
    : undefined;
}

export function createHttp({url, adapter}: ServerAddress, language: () => Language): Http {
  const instance = axios.create({
    baseURL: url,
    adapter,
    timeout: TIME_OUT,
    responseType: 'json',
    transitional: {clarifyTimeoutError: true, silentJSONParsing: false},
  });

  async function send<Data>(request: Request, tries: number): Promise<Outcome<Data>> {
    try {
      const {data} = await instance.request(withHeader(request, 'Accept-Language', language()));
      return {data};
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      const pause = tries < MOST_TRIES ? pauseBeforeRetry(request, error) : undefined;
      if (pause === undefined) {
        return {error: failureFrom(error)};
      }
      await new Promise<void>(resume => setTimeout(resume, pause));
      return send(request, tries + 1);
    }
  }

  return request => send(request, 1);
}
