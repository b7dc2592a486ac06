import {Banks} from 'vietnam-qr-pay';
import type {Bank} from '../../models/bankAccounts';

/** By BIN. The library also lists a bank without one, and renamed banks under their old names. */
export const banks = new Map<string, Bank>(
  Banks.filter(bank => bank.bin && !bank.deprecated).map(({bin, shortName, name}) => [
    bin,
    {bin, shortName, name: name.normalize('NFC')},
  ]),
);
