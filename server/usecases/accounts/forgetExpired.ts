import {DAY, later} from '../../../models/time';
import {forgetAnswersBefore} from '../../platform/firstAnswers';
import {deleteSessionsIdleSince} from '../../records/sessions';
import {deleteCodesBefore} from '../../records/oneTimeCodes';
import {deleteRefusalsUntil} from '../../records/refusedParcels';
import type {Context} from '../context';
import {REFUSALS_COUNT_FOR} from '../steps/refusedParcels';
import {LONGEST_IDLE} from './refreshSession';

const ANSWERS_KEPT_FOR = 30 * DAY;

export async function forgetExpired({database, clock}: Context): Promise<void> {
  const now = clock.now();
  await deleteCodesBefore(database, later(now, -DAY));
  await deleteSessionsIdleSince(database, later(now, -LONGEST_IDLE));
  await deleteRefusalsUntil(database, later(now, -REFUSALS_COUNT_FOR));
  await forgetAnswersBefore(database, later(now, -ANSWERS_KEPT_FOR));
}
