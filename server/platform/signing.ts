import {createHmac, timingSafeEqual} from 'node:crypto';

export function sameSecretText(expected: string, given: string): boolean {
  const [left, right] = [Buffer.from(expected), Buffer.from(given)];
  return left.length === right.length && timingSafeEqual(left, right);
}

/** The purpose is signed too, so a signature made for one use is worthless for another. */
export type Sign = (purpose: string, text: string) => string;

export function signWith(secret: string): Sign {
  return (purpose, text) =>
    createHmac('sha256', secret).update(`${purpose}\n${text}`).digest('base64url');
}
