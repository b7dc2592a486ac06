import type {AdCampaign, CampaignQuery} from '../../../models/ads';
import type {Page} from '../../../models/paging';
import {found} from '../../../models/refusals';
import {mapPage, newestFirst} from '../../platform/cursors';
import type {Queries} from '../../platform/database';
import {findCampaign, readCampaigns} from '../../records/adViews';
import type {Context} from '../context';
import {sumSalesOf} from '../sales/sumSales';
import {pictureUrl} from '../steps/pictures';

function showCampaign(context: Context, row: AdCampaign): AdCampaign {
  return {...row, image: row.image && pictureUrl(context, row.image)};
}

export async function campaignIn(
  context: Context,
  db: Queries,
  storeId: string,
  id: string,
): Promise<AdCampaign> {
  return showCampaign(context, found(await findCampaign(db, storeId, id, context.clock.now())));
}

export async function readCampaign(
  context: Context,
  storeId: string,
  id: string,
): Promise<AdCampaign> {
  const campaign = await campaignIn(context, context.database, storeId, id);
  if (campaign.taps === 0) {
    return campaign;
  }
  await sumSalesOf(context, storeId);
  return campaignIn(context, context.database, storeId, id);
}

export async function listCampaigns(
  context: Context,
  storeId: string,
  query: CampaignQuery,
): Promise<Page<AdCampaign>> {
  const wanted = {storeId, status: query.status, now: context.clock.now()};
  const page = await newestFirst(query, async (before, take) => {
    await sumSalesOf(context, storeId);
    return readCampaigns(context.database, wanted, before, take);
  });
  return mapPage(page, row => showCampaign(context, row));
}
