import {RGBLuminanceSource} from '@zxing/library';
import sharp from 'sharp';
import {QRPay} from 'vietnam-qr-pay';
import {expect, test} from 'vitest';
import {formatVnd} from '../../models/money';
import {startPaymentRoute} from '../../models/payments';
import {MINUTE} from '../../models/time';
import {renderTransferPage} from '../../server/documents/transferPage';
import {openMarket} from '../support/market';
import {findQr, readQr} from '../support/qr';

const market = await openMarket();
const [seller, buyer] = [await market.seller(), await market.buyer()];
const {account} = market.standIns.bank;

async function startTransfer(price = 100_000, qty = 1) {
  const product = await seller.list({price, stock: qty, weightGrams: 100});
  return buyer.startPayment(await buyer.order(product, qty, {paymentMethod: 'bank'}));
}

const read = async ({url}: {url: string}) => (await fetch(url)).text();

async function scan(html: string, reader = readQr) {
  const png = Buffer.from(/<img src="data:image\/png;base64,([^"]+)"/.exec(html)[1], 'base64');
  const {data, info} = await sharp(png)
    .flatten()
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  return new QRPay(
    reader(new RGBLuminanceSource(new Uint8ClampedArray(data), info.width, info.height)),
  );
}

test.each([
  {price: 219_000, qty: 2, amount: 468_000},
  {price: 44_999_400, qty: 50, amount: 2_250_000_000},
])(
  'the picture pays $amount ₫ to the operator, with the reference',
  async ({price, qty, amount}) => {
    const payment = await startTransfer(price, qty);
    const html = await read(payment);
    expect(await scan(html)).toMatchObject({
      isValid: true,
      currency: '704',
      amount: String(amount),
      consumer: {bankBin: account.bankBin, bankNumber: account.number},
      additionalData: {purpose: payment.reference},
    });
    expect(html).toContain(formatVnd(amount));
    expect([...html.matchAll(/data-copy="([^"]+)"/g)].map(([, text]) => text)).toEqual([
      String(amount),
      account.bankName,
      account.holder,
      account.number,
      payment.reference,
    ]);
  },
);

test("the page is one small answer in the buyer's language and theme, and may load nothing", async () => {
  const {checkoutId} = await startTransfer();
  const {url} = await buyer.call(startPaymentRoute, {checkoutId, theme: 'light'}, {language: 'en'});
  const response = await fetch(url);
  const html = await response.text();
  expect(html).toContain('<html lang="en" class="light">');
  expect(html).toContain('Save QR code');
  expect(Buffer.byteLength(html)).toBeLessThan(70_000);
  expect(response.headers.get('content-security-policy')).toMatch(/^default-src 'none';/);
  expect(response.headers.get('content-security-policy')).not.toContain('unsafe');
});

test('a payment that is paid, or too late, shows no QR', async () => {
  const [paid, late] = [await startTransfer(), await startTransfer()];
  await market.reportPayment(paid);
  await market.advance(31 * MINUTE);
  expect(await read(paid)).toContain('Đã nhận được tiền');
  expect(await read(late)).toContain('Mã này không còn dùng được');
  expect((await read(paid)) + (await read(late))).not.toContain('<img');
});

test('a camera finds the picture’s code', async () => {
  const {content} = await renderTransferPage({
    state: 'open',
    account,
    amount: 468_000,
    reference: 'TX7K4M2QD',
    language: 'vi',
    theme: 'dark',
  });
  expect(await scan(String(content), findQr)).toMatchObject({isValid: true, amount: '468000'});
});

test("an account holder's name stays text", async () => {
  const {content} = await renderTransferPage({
    state: 'open',
    account: {...account, holder: 'A & "B" <I>'},
    amount: 1000,
    reference: 'TX0000000',
    language: 'vi',
    theme: 'dark',
  });
  expect(content).toContain('data-copy="A &amp; &quot;B&quot; &lt;I&gt;"');
  expect(content).not.toContain('<I>');
});
