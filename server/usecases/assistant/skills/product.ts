import {formatVnd, groupDigits, sumOf} from '../../../../models/money';
import {isMember, unitPriceOf} from '../../../../models/pricing';
import type {Product, ProductDetail, Variant} from '../../../../models/products';
import {variantsAskedFor} from '../../../language/assistant/options';
import {openingOf, passageOn, shortTitle, topicOf} from '../../../language/assistant/passages';
import {readQuantity} from '../../../language/assistant/references';
import {type Asker, type Reply, sentences, type Skill} from '../skill';
import {suggest} from '../suggestions';
import {aboutProduct, PRODUCT_INPUTS} from './whichProduct';

const MOST_OPTIONS_TOLD = 6;

function productSkill(
  purpose: string,
  tell: (asker: Asker, product: ProductDetail, question: string) => Reply,
): Skill {
  return {
    purpose,
    takes: [...PRODUCT_INPUTS, 'question'],
    answer: (asker, input) =>
      aboutProduct(asker, input, product => tell(asker, product, input.question ?? '')),
  };
}

function listOptions(
  {t}: Asker,
  variants: Variant[],
  say = ({label}: Variant): string => label,
): string {
  const others = variants.length - MOST_OPTIONS_TOLD;
  const more = others > 0 ? t(` và ${others} lựa chọn khác`, ` and ${others} more`) : '';
  return `${variants.slice(0, MOST_OPTIONS_TOLD).map(say).join('; ')}${more}.`;
}

function sayNoSuchOption({t}: Asker, {title, variants}: ProductDetail): string {
  const name = shortTitle(title);
  return variants.some(({label}) => label)
    ? t(`${name} không có lựa chọn đó.`, `${name} does not come in that option.`)
    : t(`${name} chỉ có một loại như trong ảnh.`, `${name} comes only as pictured.`);
}

function sayPrices({t}: Asker, variants: Variant[], member: boolean, qty = 1): string {
  const prices = variants.map(variant => qty * unitPriceOf(variant, member));
  const [low, high] = [Math.min(...prices), Math.max(...prices)].map(formatVnd);
  return low === high ? `${low}` : t(`từ ${low} đến ${high}`, `from ${low} to ${high}`);
}

function tellPrice(asker: Asker, product: ProductDetail, question: string): Reply {
  const {context, user, t} = asker;
  const asked = variantsAskedFor(question, product);
  const variants = asked.length > 0 ? asked : product.variants;
  const label = variants.length === 1 && variants[0]?.label;
  const [price, memberPrice] = [false, true].map(member => sayPrices(asker, variants, member));
  const hasCard = isMember(user, context.clock.now());
  const qty = readQuantity(question) ?? 1;
  const total = sayPrices(asker, variants, hasCard, qty);
  return {
    text: sentences(
      asked.length > 0
        ? shortTitle(product.title)
        : `${sayNoSuchOption(asker, product)} ${t('Món này', 'It')}`,
      label && `(${label})`,
      t(`có giá ${price}, chưa gồm phí giao.`, `costs ${price}, before shipping.`),
      new Set(variants.map(variant => variant.price)).size > 1 &&
        listOptions(asker, variants, variant => `${variant.label}: ${formatVnd(variant.price)}`),
      memberPrice !== price &&
        (hasCard
          ? t(`Là thành viên, bạn chỉ trả ${memberPrice}.`, `As a member you pay ${memberPrice}.`)
          : t(`Thành viên chỉ trả ${memberPrice}.`, `Members pay ${memberPrice}.`)),
      qty > 1 && t(`Mua ${qty} thì tiền hàng là ${total}.`, `For ${qty} you pay ${total}.`),
      variants.every(({stock}) => stock === 0) && t('Hiện đã hết hàng.', 'It is sold out for now.'),
    ),
    suggestions: [suggest.stock, suggest.shipping, suggest.cheaper],
  };
}

function tellStock(asker: Asker, product: ProductDetail, question: string): Reply {
  const {t} = asker;
  const name = shortTitle(product.title);
  const asked = variantsAskedFor(question, product);
  const inStock = product.variants.filter(({stock}) => stock > 0);
  const isAvailable = asked.some(({stock}) => stock > 0);
  const sayLeft = ({label, stock}: Variant): string =>
    sentences(
      label,
      stock > 0
        ? t(`còn ${groupDigits(stock)} sản phẩm`, `has ${groupDigits(stock)} left`)
        : t('đã hết hàng', 'is sold out'),
    );
  const qty = readQuantity(question) ?? 1;
  const isShort = isAvailable && sumOf(asked, ({stock}) => stock) < qty;
  const hasLabels = product.variants.some(({label}) => label);
  return {
    text: sentences(
      asked.length > 0
        ? `${name}${hasLabels ? ':' : ''} ${listOptions(asker, asked, sayLeft)}`
        : sayNoSuchOption(asker, product),
      isShort && t(`Như vậy chưa đủ ${qty}.`, `That is fewer than ${qty}.`),
      !isAvailable &&
        inStock.length > 0 &&
        `${hasLabels ? t('Đang có:', 'In stock:') : t('Hiện', 'It')} ${listOptions(asker, inStock, sayLeft)}`,
      asked.length === 0 && inStock.length === 0 && t('Món này đã hết hàng.', 'It is sold out.'),
    ),
    suggestions: isAvailable ? [suggest.price, suggest.shipping, suggest.howToBuy] : [suggest.more],
  };
}

export function sayRating({t}: Asker, {rating}: Product): string {
  return rating
    ? t(
        `${String(rating.average).replace('.', ',')} sao từ ${rating.count} đánh giá`,
        `rated ${rating.average} by ${rating.count}`,
      )
    : t('chưa có đánh giá', 'not yet rated');
}

/** It quotes the seller, and never says yes or no for them. */
function tellDetails(asker: Asker, product: ProductDetail, question: string): Reply {
  const {t} = asker;
  const {title, description, storeName, province, variants} = product;
  const topic = topicOf(question, title);
  const passage = passageOn(topic, description);
  const quoted = passage ?? openingOf(description);
  const isUnanswered = topic.length > 0 && !passage;
  return {
    text: sentences(
      `${shortTitle(title)} ${t('của', 'by')} ${storeName}, ${province}:`,
      `${sayPrices(asker, variants, false)}, ${sayRating(asker, product)}.`,
      description !== title &&
        quoted &&
        t(`Xưởng mô tả: “${quoted}”`, `The factory says: “${quoted}”`),
      topic.length === 0 &&
        variants.length > 1 &&
        `${t('Lựa chọn:', 'Options:')} ${listOptions(asker, variants)}`,
      isUnanswered &&
        t(
          'Nếu chưa có điều bạn cần, nhân viên có thể giúp thêm.',
          'If that leaves your question open, a person can help.',
        ),
    ),
    offerHandoff: isUnanswered,
    suggestions: [suggest.stock, suggest.shipping, suggest.howToBuy],
  };
}

export const productPrice = productSkill(
  "A product's price and member price, by option",
  tellPrice,
);
export const productStock = productSkill(
  "A product's options and how many of each are left",
  tellStock,
);
export const productDetails = productSkill(
  "A product's factory, rating and description",
  tellDetails,
);
