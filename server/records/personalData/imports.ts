import {sql} from '../../platform/database';
import type {Holding} from './holding';

const ofMyStore = sql`store_id = (TABLE my_store)`;
const ofMyImports = sql`import_id IN (SELECT id FROM imports WHERE ${ofMyStore})`;

export const importHoldings: Holding[] = [
  {table: 'import_batches', where: ofMyImports, exported: {as: 'import_rows'}, erased: 'rows'},
  {table: 'import_problems', where: ofMyImports, exported: {as: 'import_problems'}, erased: 'rows'},
  {table: 'import_pictures', where: ofMyImports, exported: {as: 'import_links'}, erased: 'rows'},
  {table: 'imports', where: ofMyStore, exported: {as: 'imports'}, erased: 'rows'},
  {table: 'skus', where: ofMyStore, exported: {as: 'skus'}, erased: 'rows'},
];
