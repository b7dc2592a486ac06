import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {Queues} from '../../models/operatorMoney';
import type {IconName} from '../../src/components';
import {BankPage} from './bank/BankPage';
import {DisputesPage} from './disputes/DisputesPage';
import {CasesPage} from './cases/CasesPage';
import {ReportsPage} from './reports/ReportsPage';
import {StoresPage} from './stores/StoresPage';
import {SupportPage} from './support/SupportPage';
import {SupportRequestsPage} from './SupportRequestsPage';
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

/** The pages where work waits. Today lists them too. */
export const queuePages: Required<ConsolePage>[] = [
  {
    path: 'stores',
    title: 'stores.title',
    icon: 'factory',
    Body: StoresPage,
    queue: 'stores',
  },
  {path: 'support', title: 'support.title', icon: 'headset', Body: SupportPage, queue: 'chats'},
  {
    path: 'bank',
    title: 'bank.title',
    icon: 'bank-outline',
    Body: BankPage,
    queue: 'awaitedTransfers',
  },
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
  {
    path: 'support-requests',
    title: 'supportRequests.title',
    icon: 'handshake-outline',
    Body: SupportRequestsPage,
    queue: 'support',
  },
];
