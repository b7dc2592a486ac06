import type {Failure} from '../../models/refusals';
import {isFailure} from './failureText';

/** The server's refusal, if that is what an error is. */
export function refusalOf(error: unknown): Extract<Failure, {kind: 'refused'}> | undefined {
  return isFailure(error) && error.kind === 'refused' ? error : undefined;
}

export function isGone(error: unknown): boolean {
  return refusalOf(error)?.code === 'not_found';
}
