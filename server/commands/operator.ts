import {pino} from 'pino';
import {formatPhone, normalizePhone} from '../../models/fields';
import {defaultLanguage} from '../../models/language';
import {systemClock} from '../platform/clock';
import {openDatabase} from '../platform/database';
import {migrate} from '../platform/migrate';
import {databaseSettings, readSettings} from '../platform/settings';
import {setOperator} from '../usecases/operator/setOperator';

const [verb, ...typed] = process.argv.slice(2);
const phone = normalizePhone(typed.join(' '));
if ((verb !== 'add' && verb !== 'remove') || !phone) {
  console.error('Usage: npm run operator -- add|remove <Vietnamese mobile number>');
  process.exit(1);
}

const {DATABASE_URL: url} = readSettings(databaseSettings);
await migrate(url);
const {transaction, close} = openDatabase({url, connections: 1}, systemClock, pino());
await setOperator({transaction, language: defaultLanguage}, phone, verb === 'add');
await close();
console.log(`${formatPhone(phone)} is ${verb === 'add' ? 'now' : 'no longer'} an operator.`);
