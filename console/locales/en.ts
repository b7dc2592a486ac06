import {cases} from './cases.en';
import {reports} from './reports.en';
import {transfers} from './transfers.en';
import {disputes} from './disputes.en';
import type {vi} from './vi';

export const en: typeof vi = {
  name: 'Operator console',
  operator: 'Operator',
  refresh: 'Refresh',
  operatorsOnly: 'Only for phone numbers that have been made operators.',
  notOperator: {
    title: 'This account is not an operator',
    message: '{{phone}} has no access here. Ask whoever runs the server to add this number.',
    otherAccount: 'Use another number',
  },
  stores: {
    title: 'Stores',
    search: 'Search by name, number or phone',
    tabs: {
      pending: 'Pending',
      approved: 'Approved',
      suspended: 'Suspended, turned down',
      all: 'All',
    },
    standing: {
      pending: 'Pending',
      approved: 'Approved',
      suspended: 'Suspended',
      turnedDown: 'Turned down',
    },
    openedAt: 'Applied at {{moment}}',
    taxCode: 'Tax code',
    personalNumber: 'Personal number',
    ownerPhone: 'Owner’s phone',
    verifiedAt: 'Verified on',
    pickup: 'Pickup address',
    about: 'About',
    sameNumber_one: '{{count}} other store gave the same number.',
    sameNumber_other: '{{count}} other stores gave the same number.',
    because: 'Reason: {{reason}}',
    empty: {
      pending: 'No store is waiting for review',
      approved: 'No store is approved yet',
      suspended: 'No store is suspended or turned down',
      all: 'No factory has applied yet',
    },
    noMatch: 'No store matches',
    showAll: 'Show every status',
    reason: 'Reason',
    reasonHint: 'The owner will read this.',
    note: 'Note (optional)',
    noteHint: 'Kept in the audit log only.',
    approve: {
      action: 'Approve',
      question: 'Approve {{name}}?',
      consequences:
        'The factory can sell at once and is shown as verified. Its owner can no longer change its name or the number {{regNumber}}.',
      done: '{{name}} is approved',
    },
    turnDown: {
      action: 'Turn down',
      question: 'Turn down {{name}}?',
      consequences: 'The factory cannot sell. Its owner can correct the details and apply again.',
      done: '{{name}} is turned down',
    },
    suspend: {
      action: 'Suspend',
      question: 'Suspend {{name}}?',
      consequences:
        'All its products are hidden at once. Orders that it has not accepted are cancelled for good; accepted orders can still be delivered.',
      done: '{{name}} is suspended',
    },
    reinstate: {
      action: 'Lift suspension',
      question: 'Let {{name}} sell again?',
      consequences: 'Buyers see its products again at once. Cancelled orders stay cancelled.',
      done: '{{name}} can sell again',
    },
  },
  disputes,
  transfers,
  cases,
  reports,
  audit: {
    title: 'Audit log',
    actions: {
      operator_added: 'Operator added',
      operator_removed: 'Operator removed',
      store_approved: 'Store approved',
      store_suspended: 'Store suspended or turned down',
      transfer_started: 'Transfer put in a batch',
      transfers_exported: 'Bank workbook downloaded',
      transfer_paid: 'Transfer recorded as paid',
      transfer_failed: 'Transfer recorded as failed',
      case_resolved: 'Case resolved',
      report_taken_down: 'Report: content taken down',
      report_dismissed: 'Report: dismissed',
      report_restored: 'Report: content restored',
      ruled_return: 'Dispute: return allowed',
      ruled_refund: 'Dispute: buyer refunded',
      ruled_out: 'Dispute: claim dismissed',
    },
    by: 'By {{phone}}',
    byCommand: 'By a server command',
    empty: 'Nothing has been done yet',
    emptyHint: 'Every decision that an operator makes is recorded here.',
  },
};
