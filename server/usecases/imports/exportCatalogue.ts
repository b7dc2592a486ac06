import {catalogueFileRoute} from '../../../models/imports';
import {type Language, languages} from '../../../models/language';
import {pathOf, type Received} from '../../../models/route';
import {later, MINUTE, vietnamDay} from '../../../models/time';
import type {Cell} from '../../documents/sheets/sheet';
import {type WorkbookColumn, writeWorkbook} from '../../documents/sheets/writeWorkbook';
import type {Download} from '../../platform/http/downloads';
import {type CatalogueLine, readCatalogueLines} from '../../records/catalogueViews';
import type {Context, Seller} from '../context';
import {pictureUrl} from '../steps/pictures';
import {checkLink, signLink} from '../steps/signedLinks';
import {type Field, headings} from './columns';

const LINK_LIFETIME = 2 * MINUTE;
const PRODUCTS_AT_ONCE = 200;

type Exported = Field & (keyof CatalogueLine | 'links');

const columns: ({field: Exported} & Omit<WorkbookColumn, 'heading'>)[] = [
  {field: 'title', width: 44, holds: 'text'},
  {field: 'label', width: 18, holds: 'text'},
  {field: 'sku', width: 16, holds: 'text'},
  {field: 'price', width: 13, holds: 'number'},
  {field: 'memberPrice', width: 15, holds: 'number'},
  {field: 'stock', width: 10, holds: 'number'},
  {field: 'grams', width: 16, holds: 'number'},
  {field: 'category', width: 22, holds: 'text'},
  {field: 'returnDays', width: 15, holds: 'number'},
  {field: 'description', width: 44, holds: 'text'},
  {field: 'links', width: 44, holds: 'text'},
  {field: 'code', width: 38, holds: 'text'},
];

/** A link, so that the phone's browser saves the file, whatever its size. */
export function linkToCatalogue(context: Context, {storeId: id}: Seller): {url: string} {
  const signed = signLink(context, `catalogue ${id}`, later(context.clock.now(), LINK_LIFETIME));
  const path = pathOf(catalogueFileRoute, {id});
  return {url: `${context.publicUrl}${path}?${signed}&language=${context.language}`};
}

async function* pagesOf(
  context: Context,
  storeId: string,
  language: Language,
): AsyncGenerator<(Cell | null)[][]> {
  let after: string | undefined;
  do {
    const lines = await readCatalogueLines(
      context.database,
      storeId,
      language,
      after,
      PRODUCTS_AT_ONCE,
    );
    yield lines.map(line => {
      const links = line.imageIds.map(id => pictureUrl(context, id)).join(', ');
      return columns.map(({field}) => (field === 'links' ? links : line[field]));
    });
    after = lines.at(-1)?.productId;
  } while (after);
}

export async function exportCatalogue(
  context: Context,
  storeId: string,
  {language, ...link}: Received<typeof catalogueFileRoute, 'query'>,
): Promise<Download> {
  checkLink(context, `catalogue ${storeId}`, link);
  const named = columns.map(({field, ...column}) => ({
    ...column,
    heading: headings[field][languages.indexOf(language)] ?? '',
  }));
  const name = `tan-xuong-san-pham-${vietnamDay(context.clock.now())}.xlsx`;
  return {
    content: await writeWorkbook(named, pagesOf(context, storeId, language)),
    mediaType: catalogueFileRoute.download,
    headers: {'content-disposition': `attachment; filename="${name}"`},
  };
}
