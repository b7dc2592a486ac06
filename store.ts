import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  createTransform,
  type MigrationManifest,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type {DataServices} from './src/device';
import {cartSlice} from './src/features/cartSlice';
import {connectionSlice} from './src/features/connectionSlice';
import {glimpsesSlice} from './src/features/glimpsesSlice';
import {learningSlice} from './src/features/learningSlice';
import {recentSearchesSlice} from './src/features/recentSearchesSlice';
import {returnDraftsSlice} from './src/features/returnDraftsSlice';
import {sessionSlice, signedOut, userReceived} from './src/features/sessionSlice';
import {settingsSlice} from './src/features/settingsSlice';
import {supportSlice} from './src/features/supportSlice';
import {i18n} from './src/locales';
import {api} from './src/services';
import {ApiClient} from './src/services/client';
import {type Cache, trimCache} from './src/services/savedCache';
import {isShown, refetchShown} from './src/services/shown';

/** Raise it, and add a migration under the new number, whenever a saved shape changes. */
const SAVED_VERSION = 1;
const migrations: MigrationManifest = {};
/** The cache is large and changes often, so it is written at most this often, in milliseconds. */
const SAVE_EVERY = 1000;

const reducer = combineSlices(
  settingsSlice,
  sessionSlice,
  connectionSlice,
  returnDraftsSlice,
  learningSlice,
  supportSlice,
  recentSearchesSlice,
  cartSlice,
  glimpsesSlice,
  api,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ApiClient, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ApiClient, UnknownAction>;

interface AppStore {
  store: Store<RootState> & {dispatch: AppDispatch};
  persistor: Persistor;
  client: ApiClient;
  /** Settles once the saved state has been read. */
  restored: Promise<void>;
}

export function createAppStore(services: DataServices): AppStore {
  const client: ApiClient = new ApiClient(services, {
    user: () => store.getState().session.user,
    language: () => store.getState().settings.language,
    onUser: user => store.dispatch(userReceived(user)),
    onSignedOut(how) {
      store.dispatch(api.util.resetApiState());
      store.dispatch(signedOut(how));
    },
  });
  const savedReducer = persistReducer<RootState>(
    {
      key: 'root',
      storage: services.storage,
      whitelist: [
        'settings',
        'session',
        'returnDrafts',
        'learning',
        'support',
        'recentSearches',
        'api',
      ],
      transforms: [
        createTransform(
          (cache: Cache) => trimCache(cache, key => store.dispatch(isShown(key))),
          null,
          {whitelist: ['api']},
        ),
      ],
      version: SAVED_VERSION,
      migrate: createMigrate(migrations),
      throttle: SAVE_EVERY,
      // By default, storage that is slow to read is taken for empty and then overwritten.
      timeout: 0,
    },
    reducer,
  );
  const {middleware, startListening} = createListenerMiddleware<RootState, AppDispatch>();
  const store: AppStore['store'] = configureStore({
    reducer: savedReducer,
    middleware: defaults =>
      defaults({thunk: {extraArgument: client}, serializableCheck: false, immutableCheck: false})
        .prepend(middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store);

  startListening({
    predicate: (_, now, before) =>
      now.session !== before.session ||
      now.settings !== before.settings ||
      now.recentSearches.length < before.recentSearches.length ||
      now.learning.unsent !== before.learning.unsent ||
      now.support.outbox !== before.support.outbox ||
      Object.keys(now.returnDrafts).length < Object.keys(before.returnDrafts).length,
    effect: () => persistor.flush(),
  });
  startListening({
    predicate: (_, now) => now.settings.language !== i18n.language,
    async effect(_, {dispatch, getState}) {
      await i18n.changeLanguage(getState().settings.language);
      dispatch(refetchShown());
    },
  });
  startListening({
    predicate: (_, now, before) => now.connection.online && !before.connection.online,
    effect: (_, {dispatch}) => dispatch(refetchShown()),
  });

  const restored = new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return {store, persistor, client, restored};
}
