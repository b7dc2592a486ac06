import type {Files} from '../../server/partners/files';
import {type Queries, sql} from '../../server/platform/database';

/** Uploads then last exactly as long as the rows that name them, whichever checkout runs. */
export function filesInDatabase(db: Queries): Files {
  return {
    async put(name, bytes) {
      await db.run(sql`
        INSERT INTO dev.files (name, bytes) VALUES (${name}, ${bytes})
        ON CONFLICT (name) DO UPDATE SET bytes = excluded.bytes`);
    },
    async get(name) {
      const file = await db.one<{bytes: Buffer}>(sql`
        SELECT bytes FROM dev.files WHERE name = ${name}`);
      return file.bytes;
    },
    async remove(name) {
      await db.run(sql`DELETE FROM dev.files WHERE name = ${name}`);
    },
  };
}
