import {
  carrierWordsRoute,
  correctTrackingCodeRoute,
  recordParcelEventRoute,
  saveCarrierWordsRoute,
  unknownWordsRoute,
} from '../../models/operatorShipping';
import {priceListRoute, savePriceListRoute} from '../../models/priceList';
import {readCarrierWords} from '../records/carrierWords';
import {listUnknownWords, saveCarrierWords} from '../usecases/carrierSheets/carrierWords';
import {correctCode} from '../usecases/carrierSheets/correctCode';
import {recordByHand} from '../usecases/carrierSheets/recordNews';
import {readShippingSetup, savePriceList} from '../usecases/shipping/editPriceList';
import {serve} from './endpoint';

export const operatorShippingEndpoints = [
  serve(priceListRoute, ({context}) => readShippingSetup(context)),
  serve(savePriceListRoute, ({context, caller, body}) => savePriceList(context, caller, body)),
  serve(carrierWordsRoute, async ({context}) => ({
    words: await readCarrierWords(context.database),
  })),
  serve(saveCarrierWordsRoute, ({context, caller, body}) =>
    saveCarrierWords(context, caller, body.words),
  ),
  serve(unknownWordsRoute, ({context, params}) => listUnknownWords(context, params.id)),
  serve(recordParcelEventRoute, ({context, caller, body}) => recordByHand(context, caller, body)),
  serve(correctTrackingCodeRoute, ({context, caller, body}) => correctCode(context, caller, body)),
];
