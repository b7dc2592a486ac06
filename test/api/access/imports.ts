import * as imports from '../../../models/imports';
import * as stock from '../../../models/stock';
import {choices, fileOf, importSheet, kiotVietRows} from '../../support/sheets';
import {linkedSample, ownedSample, queryOf, sample, type Scene} from './scene';

const theVariant = ({product}: Scene) => ({id: product.variants[0].id});

async function aPreview({seller}: Scene) {
  const {id} = await seller.call(imports.previewImportRoute, fileOf(kiotVietRows));
  return {id};
}

export const importSamples = [
  sample(imports.previewImportRoute, () => fileOf(kiotVietRows)),
  sample(imports.importsRoute),
  ownedSample(imports.importRoute, aPreview),
  ownedSample(imports.importProblemsRoute, aPreview),
  ownedSample(imports.applyImportRoute, async scene => ({...(await aPreview(scene)), ...choices})),
  ownedSample(imports.publishImportRoute, async ({market, seller}) => ({
    id: (await importSheet(market, seller, kiotVietRows)).id,
  })),
  sample(imports.catalogueLinkRoute),
  linkedSample(imports.catalogueFileRoute, async ({market}) => {
    const seller = await market.seller();
    return {id: seller.store.id, ...queryOf((await seller.call(imports.catalogueLinkRoute)).url)};
  }),

  sample(stock.stockRoute),
  sample(stock.stockCountsRoute),
  ownedSample(stock.variantStockRoute, theVariant),
  ownedSample(stock.stockMovesRoute, theVariant),
  ownedSample(stock.restockVariantRoute, scene => ({
    ...theVariant(scene),
    direction: 'in',
    qty: 5,
  })),
];
