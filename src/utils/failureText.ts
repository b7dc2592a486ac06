import type {Failure} from '../../models/refusals';
import {i18n} from '../locales';

export function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

/** What to tell the user about a failed call: the server's own words when it refused. */
export function failureText(error: unknown): string {
  const failure: Failure = isFailure(error) ? error : {kind: 'server'};
  return failure.kind === 'refused' ? failure.message : i18n.t(`common.failure.${failure.kind}`);
}
