import {QRPay} from 'vietnam-qr-pay';
import type {BankAccount} from '../../models/bankAccounts';

// bwip-js draws a module 2 points wide, and a scanner wants 4 empty modules on each side.
const QUIET_POINTS = 8;

/** A PNG data URI, on white so that it still scans from a gallery with a dark ground. */
export async function drawQr(text: string): Promise<string> {
  const {default: bwip} = await import('bwip-js/node');
  const png = await bwip.toBuffer({
    bcid: 'qrcode',
    text,
    scale: 6,
    padding: QUIET_POINTS,
    backgroundcolor: 'FFFFFF',
  });
  return `data:image/png;base64,${png.toString('base64')}`;
}

export function drawVietQr(account: BankAccount, amount: number, memo: string): Promise<string> {
  return drawQr(
    QRPay.initVietQR({
      bankBin: account.bankBin,
      bankNumber: account.number,
      amount: String(amount),
      purpose: memo,
    }).build(),
  );
}
