import {sql} from '../platform/database';
import {reindex} from '../usecases/catalogue/reindex';
import {withDatabase} from './withDatabase';

await withDatabase(
  async database => {
    const {read, changed} = await reindex(database);
    await database.run(sql`VACUUM (ANALYZE) search_entries`);
    console.log(`Read ${read} titles and brought ${changed} up to date.`);
  },
  {migrateFirst: true},
);
