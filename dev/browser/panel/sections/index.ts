import type {FunctionComponent} from 'react';
import type {Phone} from '../usePhone';
import {Billing} from './Billing';
import {Buyers} from './Buyers';
import {Call} from './Call';
import {Clock} from './Clock';
import {Faults} from './Faults';
import {MailInbox} from './MailInbox';
import {Origin} from './Origin';
import {Parcels} from './Parcels';
import {Payments} from './Payments';
import {Push} from './Push';
import {Sellers} from './Sellers';
import {SmsInbox} from './SmsInbox';

/** What is used most comes first in each, so that it is in view without scrolling. */
export const columns: FunctionComponent<{phone: Phone}>[][] = [
  [Buyers, SmsInbox, Sellers, Origin, MailInbox, Push, Call],
  [Clock, Faults, Payments, Parcels, Billing],
];
