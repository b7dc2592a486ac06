import {pino} from 'pino';
import {systemClock} from '../platform/clock';
import {openDatabase, sql} from '../platform/database';
import {migrate} from '../platform/migrate';
import {databaseSettings, readSettings} from '../platform/settings';
import {reindex} from '../usecases/catalogue/reindex';

const {DATABASE_URL: url} = readSettings(databaseSettings);
await migrate(url);
const database = openDatabase({url, connections: 1}, systemClock, pino());
const {read, changed} = await reindex(database);
await database.run(sql`VACUUM (ANALYZE) search_entries`);
await database.close();
console.log(`Read ${read} titles and brought ${changed} up to date.`);
