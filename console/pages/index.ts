import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {Queues} from '../../models/operatorMoney';
import type {IconName} from '../../src/components';
import {AuditLogPage} from './AuditLogPage';
import {StoresPage} from './stores/StoresPage';

export interface ConsolePage {
  /** What follows `#/` in the address. */
  path: string;
  title: ParseKeys<'console'>;
  icon: IconName;
  Body: ComponentType;
  /** The work that the sidebar counts beside it. */
  queue?: keyof Queues;
}

/** In the sidebar's order. The first is the home page. */
export const pages: [ConsolePage, ...ConsolePage[]] = [
  {
    path: 'stores',
    title: 'stores.title',
    icon: 'factory',
    Body: StoresPage,
    queue: 'stores',
  },
  {path: 'audit-log', title: 'audit.title', icon: 'history', Body: AuditLogPage},
];
