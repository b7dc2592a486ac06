import {withDatabase} from './withDatabase';

await withDatabase(async () => console.log('The database is up to date.'), {migrateFirst: true});
