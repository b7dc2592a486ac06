import type {FunctionComponent} from 'react';
import type {Phone} from '../usePhone';
import {Buyers} from './Buyers';
import {Clock} from './Clock';
import {Faults} from './Faults';
import {Sellers} from './Sellers';
import {SmsInbox} from './SmsInbox';

export const sections: FunctionComponent<{phone: Phone}>[] = [
  Buyers,
  SmsInbox,
  Clock,
  Faults,
  Sellers,
];
