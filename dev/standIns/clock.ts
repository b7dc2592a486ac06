import type {Clock} from '../../server/platform/clock';
import {type Queries, sql} from '../../server/platform/database';

export interface MovableClock extends Clock {
  advance(milliseconds: number): Promise<void>;
}

/** Real time plus a lead, which the database keeps so that a restart never turns time back. */
export async function openMovableClock(db: Queries): Promise<MovableClock> {
  let {lead} = await db.one<{lead: number}>(sql`SELECT clock_lead AS lead FROM dev.installation`);
  return {
    now: () => new Date(Date.now() + lead),
    async advance(milliseconds) {
      const step = Math.round(milliseconds);
      await db.run(sql`UPDATE dev.installation SET clock_lead = clock_lead + ${step}`);
      lead += step;
    },
  };
}
