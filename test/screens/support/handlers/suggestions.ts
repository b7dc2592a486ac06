import {searchHintsRoute} from '../../../../models/searchHints';
import * as routes from '../../../../models/suggestions';
import type {MemoryServer} from '../MemoryServer';

export function serveSuggestions(server: MemoryServer) {
  const choices: routes.HistoryChoices = {personal: true, views: null};
  const nothing = () => ({items: [], nextCursor: null});
  server.on(routes.suggestionsRoute, nothing);
  server.on(routes.similarProductsRoute, nothing);
  server.on(routes.historyChoicesRoute, () => ({...choices}));
  server.on(routes.chooseHistoryRoute, ({body}) => ({...Object.assign(choices, body)}));
  server.on(routes.clearHistoryRoute, () => ({}));
  server.on(routes.noteViewRoute, () => ({}));
  server.on(searchHintsRoute, () => ({completions: [], factories: []}));
}
