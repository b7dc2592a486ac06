import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {IconName} from '../../src/components';
import {AuditLogPage} from './AuditLogPage';
import {PendingStores, StoresPage} from './stores/StoresPage';

export interface ConsolePage {
  /** What follows `#/` in the address. */
  path: string;
  title: ParseKeys<'console'>;
  icon: IconName;
  Body: ComponentType;
  /** Shows in the sidebar how much work is waiting. */
  Waiting?: ComponentType;
}

/** In the sidebar's order. The first is the home page. */
export const pages: [ConsolePage, ...ConsolePage[]] = [
  {
    path: 'stores',
    title: 'stores.title',
    icon: 'factory',
    Body: StoresPage,
    Waiting: PendingStores,
  },
  {path: 'audit-log', title: 'audit.title', icon: 'history', Body: AuditLogPage},
];
