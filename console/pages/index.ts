import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {Queues} from '../../models/operatorMoney';
import type {IconName} from '../../src/components';
import {AuditLogPage} from './AuditLogPage';
import {DisputesPage} from './disputes/DisputesPage';
import {CasesPage} from './cases/CasesPage';
import {MembershipsPage} from './memberships/MembershipsPage';
import {ReportsPage} from './reports/ReportsPage';
import {StoresPage} from './stores/StoresPage';
import {SupportPage} from './support/SupportPage';
import {PayoutsPage, RefundsPage} from './transfers/TransfersPage';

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
  {path: 'support', title: 'support.title', icon: 'headset', Body: SupportPage, queue: 'chats'},
  {
    path: 'payouts',
    title: 'transfers.payouts.title',
    icon: 'hand-coin-outline',
    Body: PayoutsPage,
    queue: 'payouts',
  },
  {
    path: 'refunds',
    title: 'transfers.refunds.title',
    icon: 'cash-refund',
    Body: RefundsPage,
    queue: 'refunds',
  },
  {
    path: 'cases',
    title: 'cases.title',
    icon: 'clipboard-alert-outline',
    Body: CasesPage,
    queue: 'cases',
  },
  {
    path: 'disputes',
    title: 'disputes.title',
    icon: 'scale-balance',
    Body: DisputesPage,
    queue: 'disputes',
  },
  {
    path: 'reports',
    title: 'reports.title',
    icon: 'flag-outline',
    Body: ReportsPage,
    queue: 'reports',
  },
  {path: 'memberships', title: 'memberships.title', icon: 'crown-outline', Body: MembershipsPage},
  {path: 'audit-log', title: 'audit.title', icon: 'history', Body: AuditLogPage},
];
