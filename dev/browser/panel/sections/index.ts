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

export const sections: FunctionComponent<{phone: Phone}>[] = [
  Buyers,
  SmsInbox,
  Sellers,
  Origin,
  MailInbox,
  Push,
  Call,
  Payments,
  Parcels,
  Clock,
  Faults,
  Billing,
];
