import type {Bank} from '../../../models/bankAccounts';
import type {Page, PageQuery} from '../../../models/paging';
import {fold} from '../../language/fold';
import {pageOfAll} from '../../platform/cursors';
import {banks} from '../../records/banks';

function joined(text: string): string {
  return fold(text).replaceAll(' ', '');
}

export function findBanks(query: PageQuery & {q: string}): Page<Bank> {
  const typed = joined(query.q);
  const matching = [...banks.values()].filter(bank =>
    joined(bank.shortName + bank.name).includes(typed),
  );
  return pageOfAll(
    matching.sort((a, b) => a.shortName.localeCompare(b.shortName)),
    query,
  );
}
