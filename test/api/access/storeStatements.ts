import * as statements from '../../../models/storeStatements';
import {linkedSample, queryOf, sample} from './scene';

const month = '2026-01';
let taken = 0;
const nextMonth = () => `${2000 + (taken++ % 25)}-01`;

export const storeStatementSamples = [
  sample(statements.myStatementMonthsRoute),
  sample(statements.myStatementLinkRoute, () => ({month})),
  sample(statements.statementMonthsRoute, ({product}) => ({id: product.storeId})),
  sample(statements.statementLinkRoute, ({product}) => ({id: product.storeId, month})),
  linkedSample(statements.storeStatementRoute, async ({seller, product}) => {
    // A month of its own, since a sample that is taken twice must give two signatures.
    const {url} = await seller.call(statements.myStatementLinkRoute, {month: nextMonth()});
    return {id: product.storeId, ...queryOf(url)};
  }),
];
