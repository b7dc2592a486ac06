/**
 * Something that we need is down or too busy, and the same call may succeed in a moment. It is not
 * a `Refusal`, which use cases take as a final answer.
 */
export class Unavailable extends Error {}
