import {onTestFinished} from 'vitest';
import type {RunningPartner} from '../../dev/standIns/signedPartner';
import type {Market} from './market';

/** Makes a partner answer 503 until the test ends, or until the function it gives is called. */
export function takeDown({standIns: {faults}}: Market, partner: 'ai' | 'carrier' | 'payments') {
  const restore = () => {
    faults[partner] = false;
  };
  faults[partner] = true;
  onTestFinished(restore);
  return restore;
}

/** Runs `meanwhile` once the partner has done an operation, while the server waits for its answer. */
export function during(partner: RunningPartner, operation: string, meanwhile: () => unknown) {
  const restore = () => {
    partner.beforeAnswering.delete(operation);
  };
  partner.beforeAnswering.set(operation, meanwhile);
  onTestFinished(restore);
  return restore;
}

/** The partner does the operation, and its answer never comes. */
export function loseAnswers(partner: RunningPartner, operation: string) {
  const answerAgain = during(partner, operation, () => new Promise(() => {}));
  const restore = () => {
    partner.link.timeoutMs = undefined;
    answerAgain();
  };
  partner.link.timeoutMs = 300;
  onTestFinished(restore);
  return restore;
}
