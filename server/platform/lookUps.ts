import {isOutage} from './connections';
import type {Pool} from './pool';
import {type Outcome, runStatement, type Statement} from './preparedQuery';

const MOST_TOGETHER = 16;

function rethrowOutage(error: unknown): void {
  if (isOutage(error)) {
    throw error;
  }
}

/** Sends the statements of one turn of the event loop together, over one connection. */
export function gatherStatements(
  lend: Pool['forStatement'],
): (statement: Statement) => Promise<Outcome> {
  let gathering: {statements: Statement[]; sent: Promise<Promise<Outcome>[]>} | undefined;

  async function sendNextTurn(statements: Statement[]): Promise<Promise<Outcome>[]> {
    await new Promise(setImmediate);
    if (gathering?.statements === statements) {
      gathering = undefined;
    }
    return lend(async client => {
      const running = statements.map(statement => runStatement(client, statement));
      // One statement's fault is its own, but an outage is everyone's and the pool must hear of it.
      await Promise.all(running.map(one => one.catch(rethrowOutage)));
      return running;
    });
  }

  return async statement => {
    if (!gathering || gathering.statements.length === MOST_TOGETHER) {
      const statements: Statement[] = [];
      gathering = {statements, sent: sendNextTurn(statements)};
    }
    const at = gathering.statements.push(statement) - 1;
    return (await gathering.sent)[at] as Promise<Outcome>;
  };
}
