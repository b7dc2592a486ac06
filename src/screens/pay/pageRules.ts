import {
  type PageMessage,
  pageMessageSchema,
  type Payment,
  paymentReturnLink,
} from '../../../models/payments';

const walletsByScheme = new Map([
  ['momo', 'MoMo'],
  ['zalopay', 'ZaloPay'],
  ['shopeepay', 'ShopeePay'],
  ['shopeevn', 'Shopee'],
  ['viettelpay', 'Viettel Money'],
]);

function schemeOf(url: string): string {
  return /^([^:]+):/.exec(url)?.[1]?.toLowerCase() ?? '';
}

function originOf(url: string): string | undefined {
  return /^https?:\/\/[^/?#]+/i.exec(url)?.[0].toLowerCase();
}

/** The name of the wallet whose app a link opens. */
export function walletOf(url: string): string | undefined {
  return walletsByScheme.get(schemeOf(url));
}

export function isReturn(payment: Payment, url: string): boolean {
  return url.startsWith(paymentReturnLink(payment.checkoutId));
}

/** Our own page leads nowhere. A gateway's may pass through a bank's, and make empty frames. */
export function mayShow(payment: Payment, url: string): boolean {
  return (
    originOf(url) === originOf(payment.url) ||
    (payment.channel === 'gateway' && ['https', 'about'].includes(schemeOf(url)))
  );
}

/** Nothing, unless our own page sent it. */
export function messageIn(payment: Payment, data: string, sender: string): PageMessage | undefined {
  if (payment.channel !== 'transfer' || originOf(sender) !== originOf(payment.url)) {
    return undefined;
  }
  try {
    return pageMessageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}
