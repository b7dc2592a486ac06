import type {StaffedHours} from '../../models/staffedHours';
import {type Queries, sql, type Transaction} from '../platform/database';

export async function findStaffedHours(db: Queries): Promise<StaffedHours | undefined> {
  return (await db.row<{hours: StaffedHours}>(sql`SELECT hours FROM staffed_hours`))?.hours;
}

export function setStaffedHours(tx: Transaction, hours: StaffedHours): void {
  tx.send(sql`
    INSERT INTO staffed_hours (hours) VALUES (${JSON.stringify(hours)})
    ON CONFLICT (only_row) DO UPDATE SET hours = excluded.hours`);
}
