import {type Database, type Queries, sql, type Transact} from './database';

interface RepeatableRequest {
  userId: string;
  /** Its method and path. */
  request: string;
  key: string;
}

/**
 * Runs a request once, and gives its repeats the same answer. The answer is stored by the very
 * transaction that makes it, so a repeat that races the first fails on the key and rolls back.
 */
export async function answerOnce(
  database: Database,
  {userId, request, key}: RepeatableRequest,
  handle: (transaction: Transact) => Promise<unknown>,
): Promise<unknown> {
  const findFirst = (): Promise<{answer: unknown} | undefined> =>
    database.lookUps.row(sql`
      SELECT answer FROM first_answers
      WHERE user_id = ${userId} AND key = ${key} AND request = ${request}`);

  let stored: {answer: unknown} | undefined;
  const transaction: Transact = work =>
    database.transaction(async tx => {
      const answer = await work(tx);
      stored = {answer};
      tx.send(sql`
        INSERT INTO first_answers (user_id, key, request, answer, created_at)
        VALUES (${userId}, ${key}, ${request}, ${JSON.stringify(answer)}, ${tx.now})`);
      return answer;
    });

  const earlier = await findFirst();
  if (earlier) {
    return earlier.answer;
  }
  let answer: unknown;
  try {
    answer = await handle(transaction);
    if (!stored) {
      return await transaction(async () => answer);
    }
  } catch (error) {
    const winner = await findFirst();
    if (winner) {
      return winner.answer;
    }
    throw error;
  }
  if (stored.answer !== answer) {
    throw new Error(`${request} must answer with the result of its transaction.`);
  }
  return answer;
}

export async function forgetAnswersBefore(db: Queries, moment: Date): Promise<void> {
  await db.run(sql`DELETE FROM first_answers WHERE created_at < ${moment}`);
}
