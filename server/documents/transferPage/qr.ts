import bwip from 'bwip-js';
import {QRPay} from 'vietnam-qr-pay';
import type {BankAccount} from '../../../models/bankAccounts';

// bwip-js draws a module 2 points wide, and a scanner wants 4 empty modules on each side.
const QUIET_POINTS = 8;

/** A PNG on white, so that it still scans from a gallery with a dark ground. */
export function drawVietQr(account: BankAccount, amount: number, memo: string): Promise<Buffer> {
  const text = QRPay.initVietQR({
    bankBin: account.bankBin,
    bankNumber: account.number,
    amount: String(amount),
    purpose: memo,
  }).build();
  return bwip.toBuffer({
    bcid: 'qrcode',
    text,
    scale: 6,
    padding: QUIET_POINTS,
    backgroundcolor: 'FFFFFF',
  });
}
