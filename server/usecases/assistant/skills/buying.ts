import type {Wording} from '../../../../models/language';
import {formatVnd} from '../../../../models/money';
import {type PaymentMethod, TIME_TO_PAY} from '../../../../models/orderFlow';
import {type Place, placeSchema} from '../../../../models/places';
import type {ProductDetail} from '../../../../models/products';
import {Refusal} from '../../../../models/refusals';
import {formatMoment, MINUTE} from '../../../../models/time';
import {variantsAskedFor} from '../../../language/assistant/options';
import {shortTitle} from '../../../language/assistant/passages';
import {readAddresses} from '../../../records/addresses';
import {findOffer} from '../../../records/offers';
import {shortProvinceName} from '../../../records/places';
import {paymentMethodsOf} from '../../payments/paymentMethods';
import {quoteParcel} from '../../shipping/quoteParcel';
import {readDestination} from '../places';
import {type Asker, type Reply, sentences, type Skill, type SkillInput} from '../skill';
import {suggest} from '../suggestions';
import {aboutProduct, askForName, PRODUCT_INPUTS} from './whichProduct';

const methodNames: Record<PaymentMethod, Wording> = {
  bank: {vi: 'chuyển khoản ngân hàng', en: 'bank transfer'},
  ewallet: {vi: 'ví điện tử', en: 'e-wallet'},
  cod: {vi: 'tiền mặt khi nhận hàng', en: 'cash on delivery'},
};

/** The asker's own address, unless they named a province where they have none. */
async function placeToQuote({context, user}: Asker, named = ''): Promise<Place | undefined> {
  const addresses = await readAddresses(context.database, user.id);
  const {destination} = readDestination(named);
  const own = addresses.find(
    ({provinceCode}) => !named || provinceCode === destination?.province.code,
  );
  if (own || !destination) {
    return own && placeSchema.parse(own);
  }
  const {province, ward} = destination;
  const area = {
    provinceCode: province.code,
    province: province.name.text,
    wardCode: ward.code,
    ward: ward.name.text,
  };
  return {...area, recipient: '', phone: '', district: '', line: ''};
}

async function quoteShipping(
  asker: Asker,
  product: ProductDetail,
  input: SkillInput,
): Promise<Reply> {
  const {context, t} = asker;
  const [variant = product.variants[0]] = variantsAskedFor(input.question ?? '', product);
  const [to, offer] = await Promise.all([
    placeToQuote(asker, input.place),
    variant && findOffer(context.database, variant.id),
  ]);
  if (!to || !offer) {
    return {
      text: t('Bạn muốn nhận hàng ở tỉnh, thành nào?', 'Which province or city should it go to?'),
    };
  }
  const quote = await quoteParcel(context, {
    from: offer.pickup,
    to,
    grams: offer.weightGrams,
    valueVnd: offer.price,
    codVnd: 0,
  }).catch((err: unknown) => context.log.warn({err}, 'The carrier gave the assistant no quote'));
  if (!quote) {
    return {
      text: t(
        'Đơn vị vận chuyển chưa trả lời nên mình chưa tính được phí. Bạn hỏi lại sau ít phút nhé.',
        'The carrier is not answering, so I have no fee for you. Please ask again in a few minutes.',
      ),
      offerHandoff: true,
    };
  }
  const [title, end] = [shortTitle(product.title), shortProvinceName(to.provinceCode)];
  const trip = t(
    `${title} từ ${product.province} đến ${end}`,
    `${title} from ${product.province} to ${end}`,
  );
  if ('refused' in quote) {
    return {
      text: t(`Đơn vị vận chuyển không nhận giao ${trip}.`, `The carrier will not take ${trip}.`),
      offerHandoff: true,
    };
  }
  const fee = formatVnd(quote.feeVnd);
  const {least, most} = quote.deliveryDays;
  return {
    text: t(
      `Phí giao ${trip} khoảng ${fee}, mất ${least} đến ${most} ngày sau khi xưởng gửi. Phí chính xác hiện ra trước khi bạn đặt.`,
      `Shipping ${trip} costs about ${fee} and takes ${least} to ${most} days once it is sent. You see the exact fee before you order.`,
    ),
    suggestions: [suggest.howToBuy, suggest.waysToPay],
  };
}

export const shipping: Skill = {
  purpose: "The carrier's fee and days for a product, to the user's address or a named place",
  takes: [...PRODUCT_INPUTS, 'question', 'place'],
  answer(asker, input) {
    const asking = askForName(asker);
    const rule = asker.t(
      'Hàng được gửi thẳng từ xưởng đến địa chỉ của bạn. Phí và số ngày giao tùy cân nặng và quãng đường.',
      'Goods go straight from the factory to your address. The fee and the days depend on weight and distance.',
    );
    const inGeneral = {...asking, text: sentences(rule, asking.text)};
    return aboutProduct(asker, input, product => quoteShipping(asker, product, input), inGeneral);
  },
};

export const howToBuy: Skill = {
  purpose: 'How to place an order. The assistant cannot place one',
  takes: PRODUCT_INPUTS,
  answer(asker, input) {
    const {t} = asker;
    const steps = (what: string): Reply => ({
      text: t(
        `Bạn mở ${what}, bấm Mua ngay, rồi chọn địa chỉ và cách thanh toán. Tổng tiền gồm phí giao hiện ra trước khi bạn đặt.`,
        `Open ${what}, press Buy now, then choose your address and how to pay. You see the total with shipping before you order.`,
      ),
      suggestions: [suggest.waysToPay, suggest.shipping],
    });
    const tell = ({title, stock}: ProductDetail): Reply =>
      stock > 0
        ? steps(shortTitle(title))
        : {
            text: `${shortTitle(title)} ${t('đã hết hàng.', 'is sold out.')}`,
            suggestions: [suggest.more],
          };
    return aboutProduct(asker, input, tell, steps(t('sản phẩm muốn mua', 'the product')));
  },
};

export const waysToPay: Skill = {
  purpose: 'The ways in which this user can pay',
  takes: [],
  async answer({context, user, t}) {
    const {methods, paused: [closed] = []} = await paymentMethodsOf(context, user);
    const names = methods.map(method => methodNames[method][context.language]);
    const choice = new Intl.ListFormat(context.language, {type: 'disjunction'}).format(names);
    const minutes = TIME_TO_PAY / MINUTE;
    return {
      text: sentences(
        choice && t(`Bạn có thể trả bằng ${choice}.`, `You can pay by ${choice}.`),
        closed !== undefined &&
          t(
            `Sàn nhận chuyển khoản trở lại từ ${formatMoment(closed.opensAt)}.`,
            `Transfers are offered again from ${formatMoment(closed.opensAt)}.`,
          ),
        !methods.includes('cod') &&
          `${new Refusal('must_prepay').bodyIn(context.language).message}.`,
        methods.some(method => method !== 'cod') &&
          t(
            `Đơn trả trước cần được trả trong ${minutes} phút.`,
            `A prepaid order must be paid within ${minutes} minutes.`,
          ),
        t(
          'Tận Xưởng giữ tiền đến hết hạn đổi trả rồi mới chuyển cho xưởng.',
          'Tận Xưởng holds the money until the return window ends, and only then pays the factory.',
        ),
      ),
      suggestions: [suggest.howToBuy, suggest.returnPolicy],
    };
  },
};
