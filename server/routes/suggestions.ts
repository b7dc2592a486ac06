import {
  chooseHistoryRoute,
  clearHistoryRoute,
  historyChoicesRoute,
  noteViewRoute,
  similarProductsRoute,
  suggestionsRoute,
} from '../../models/suggestions';
import {readChoices} from '../records/histories';
import {chooseHistory, clearHistory, viewProduct} from '../usecases/suggestions/changeHistory';
import {listSimilar, listSuggestions} from '../usecases/suggestions/listSuggestions';
import {serve} from './endpoint';

export const suggestionEndpoints = [
  serve(suggestionsRoute, ({context, caller, query}) => listSuggestions(context, caller.id, query)),
  serve(similarProductsRoute, ({context, params, query}) => listSimilar(context, params.id, query)),
  serve(historyChoicesRoute, ({context, caller}) => readChoices(context.database, caller.id)),
  serve(chooseHistoryRoute, ({context, caller, body}) => chooseHistory(context, caller.id, body)),
  serve(clearHistoryRoute, ({context, caller}) => clearHistory(context, caller.id)),
  serve(noteViewRoute, ({context, caller, params}) => viewProduct(context, caller.id, params.id)),
];
