import type {OrderStatus} from '../../../models/orderFlow';
import type {Origin} from '../../../models/origin';
import {found} from '../../../models/refusals';
import {publicRegNumber} from '../../../models/stores';
import {formatMoment} from '../../../models/time';
import {type OriginRow, readScansBefore, type Viewer} from '../../records/origins';
import {shortProvinceName} from '../../records/places';
import type {Context} from '../context';
import {readStore} from '../stores/readStore';
import {withPicture} from '../steps/pictures';
import {type FindingKind, wordFinding} from './findings';

const standings: Record<OrderStatus, FindingKind> = {
  pending: 'undelivered',
  confirmed: 'undelivered',
  shipped: 'undelivered',
  delivered: 'genuine',
  completed: 'genuine',
  returning: 'returned',
  returned: 'returned',
  cancelled: 'cancelled',
};

export async function showOrigin(
  context: Context,
  row: OriginRow,
  viewer: Viewer,
): Promise<Origin> {
  const {language} = context;
  const [store, scans] = await Promise.all([
    readStore(context, row.storeId),
    readScansBefore(context.database, row, viewer),
  ]);
  const suspended = store.status !== 'approved';
  const standing = suspended && row.status !== 'cancelled' ? 'suspended' : standings[row.status];
  return {
    ...scans,
    code: row.code,
    standing: wordFinding(standing, language),
    history: scans.firstScannedAt
      ? wordFinding('scanned_before', language, {
          moment: formatMoment(scans.firstScannedAt),
          count: scans.earlierScans,
        })
      : wordFinding('first', language),
    packedAt: row.packedAt,
    factory: {
      id: store.id,
      name: store.name,
      logoUrl: store.logoUrl,
      regNumber: publicRegNumber(store.regNumber),
      province: shortProvinceName(store.pickup.provinceCode),
      verifiedAt: found(store.verifiedAt),
      suspended,
    },
    goods: row.goods.map(line => withPicture(context, line)),
    yours: row.buyerId === viewer.userId,
  };
}
