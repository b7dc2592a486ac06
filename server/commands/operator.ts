import {formatPhone, normalizePhone} from '../../models/fields';
import {defaultLanguage} from '../../models/language';
import {setOperator} from '../usecases/operator/setOperator';
import {withDatabase} from './withDatabase';

const [verb, ...typed] = process.argv.slice(2);
const phone = normalizePhone(typed.join(' '));
if ((verb !== 'add' && verb !== 'remove') || !phone) {
  console.error('Usage: npm run operator -- add|remove <Vietnamese mobile number>');
  process.exit(1);
}

await withDatabase(
  ({transaction}) => setOperator({transaction, language: defaultLanguage}, phone, verb === 'add'),
  {migrateFirst: true},
);
console.log(`${formatPhone(phone)} is ${verb === 'add' ? 'now' : 'no longer'} an operator.`);
