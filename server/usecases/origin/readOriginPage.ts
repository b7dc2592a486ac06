import {originCodeSchema, type originPageRoute} from '../../../models/origin';
import type {Received} from '../../../models/route';
import {renderOriginPage} from '../../documents/originPage';
import type {Download} from '../../platform/http/downloads';
import {findOrigin} from '../../records/origins';
import type {Context} from '../context';
import {showOrigin} from './showOrigin';

/** Link previews and crawlers fetch this too, so it only reads. The page's script notes the scan. */
export async function readOriginPage(
  context: Context,
  {code: typed, lang: language = context.language}: Received<typeof originPageRoute, 'query'>,
): Promise<Download> {
  const code = originCodeSchema.safeParse(typed).data;
  const row = code ? await findOrigin(context.database, code) : undefined;
  const origin = row && (await showOrigin({...context, language}, row, {}));
  return renderOriginPage({language, typed, code, origin, host: new URL(context.publicUrl).host});
}
