import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';
import type {Failure} from '../../models/refusals';
import {DAY, SECOND} from '../../models/time';
import type {Call} from './calls';
import type {ApiClient} from './client';
import type {Cache} from './savedCache';

export type BaseQuery = BaseQueryFn<Call, unknown, Failure>;

const baseQuery: BaseQuery = ({route, request}, {extra, signal, type}) =>
  (extra as ApiClient).send({route, request: {...request, signal}}, type);

const tagTypes = [
  'Me',
  'Preferences',
  'Security',
  'Product',
  'Import',
  'Sheet',
  'History',
  'Cart',
  'Quote',
  'Address',
  'Order',
  'Store',
  'Money',
  'Plan',
  'Return',
  'Inbox',
  'Chat',
  'Review',
  'Report',
  'Ad',
  'Course',
  'Group',
  'Post',
  'SupportRequest',
  'Live',
  'LiveRoom',
  'Studio',
  'Reminder',
] as const;
export type Tag = (typeof tagTypes)[number];

/** The one API. Each area adds its endpoints from its own file. */
export const api = createApi({
  baseQuery,
  tagTypes,
  // An answer stays, to be shown at once or offline, and is fetched again whenever it is shown.
  keepUnusedDataFor: DAY / SECOND,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    action.type === REHYDRATE ? (action.payload as {api?: Cache} | undefined)?.api : undefined,
  endpoints: () => ({}),
});
