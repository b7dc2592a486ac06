import {formatPhone, normalizePhone} from '../../models/fields';
import {defaultLanguage} from '../../models/language';
import {stopWith} from '../platform/readSettings';
import {setOperator} from '../usecases/operator/setOperator';
import {withDatabase} from './withDatabase';

const [verb, ...typed] = process.argv.slice(2);
const phone = normalizePhone(typed.join(' '));
if ((verb !== 'add' && verb !== 'remove') || !phone) {
  stopWith(['Usage: npm run operator -- add|remove <Vietnamese mobile number>']);
}

const changed = await withDatabase(
  ({transaction}) => setOperator({transaction, language: defaultLanguage}, phone, verb === 'add'),
  {migrateFirst: true},
);
if (verb === 'remove' && !changed) {
  stopWith([`${formatPhone(phone)} is not an operator, so nobody was removed. Check the number.`]);
}
const standing = {add: changed ? 'now' : 'already', remove: 'no longer'}[verb];
console.log(`${formatPhone(phone)} is ${standing} an operator.`);
