import {databaseUrlFromEnvironment, dropDatabase, withConnection} from '../../dev/server/postgres';

// A program, so that it can run while its parent exits. It drops one run's databases.
const [run] = process.argv.slice(2);
const {rows} = await withConnection(databaseUrlFromEnvironment('postgres'), client =>
  client.query(`SELECT datname FROM pg_database WHERE starts_with(datname || '_', $1)`, [
    `tanxuong_test_${run}_`,
  ]),
);
for (const {datname} of rows) {
  await dropDatabase(databaseUrlFromEnvironment(datname));
}
