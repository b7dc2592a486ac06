import {NIL} from 'uuid';
import type {User} from '../../../models/accounts';
import type {SkillName} from '../../../models/assistant';
import {defaultLanguage} from '../../../models/language';
import type {Pin} from '../../../models/lives';
import {formatVnd} from '../../../models/money';
import type {Intent} from '../../language/assistant/examples';
import {isIn, namesIn} from '../../language/assistant/names';
import {variantsAskedFor, withoutOptions} from '../../language/assistant/options';
import {namingWordsOf} from '../../language/assistant/smallWords';
import {languageOf, understand} from '../../language/assistant/understand';
import {wordingOf} from '../../language/live/goods';
import {subjectOf} from '../../language/live/wishes';
import {type Clues, readClues} from '../assistant/clues';
import {type Asker, askerOf, type SkillInput} from '../assistant/skill';
import {skills} from '../assistant/skills';
import type {Context} from '../context';

const MOST_LISTED = 6;

/** Skills answer for nobody, so no viewer's address, orders or membership can be told. */
const nobody: User = {
  id: NIL,
  phone: '',
  displayName: '',
  roles: [],
  memberUntil: null,
  referralCode: '',
  email: null,
  language: defaultLanguage,
  createdAt: new Date(0).toISOString(),
};

interface PublicAnswer {
  text: string;
  /** The same for answers that tell the same. */
  gist: string;
}

type Answering = Promise<PublicAnswer | undefined>;

function saying(text: string): PublicAnswer {
  return {text, gist: text};
}

async function bySkill(asker: Asker, skill: SkillName, input: SkillInput): Answering {
  const {text, offerHandoff, asksWhich} = await skills[skill].answer(asker, input);
  return offerHandoff || asksWhich ? undefined : saying(text);
}

function aboutSeveral({t}: Asker, skill: SkillName, pins: Pin[], {namesOption}: Clues): string {
  if (skill === 'productDetails' || namesOption || pins.length > MOST_LISTED) {
    const example = `mã ${pins[0]?.number}`;
    return t(
      `Bạn hỏi món nào ạ? Bạn hỏi lại kèm số của món đó nhé, ví dụ “${example}”.`,
      `Which one do you mean? Ask again with its number, such as “${example}”.`,
    );
  }
  const tellPrice = ({price, variants}: Pin): string =>
    (variants.some(variant => variant.price > price) ? t('từ ', 'from ') : '') + formatVnd(price);
  const tellStock = ({stock}: Pin): string =>
    stock > 0 ? t('còn hàng', 'in stock') : t('hết hàng', 'sold out');
  const tell = skill === 'productPrice' ? tellPrice : tellStock;
  return pins.map(pin => `${t('Mã', 'No.')} ${pin.number}: ${tell(pin)}.`).join(' ');
}

async function aboutPins(asker: Asker, skill: SkillName, pins: Pin[], clues: Clues): Answering {
  const {question = ''} = clues.input;
  const [pin] = pins;
  const isPinned = isIn(pins.flatMap(wordingOf).join(' '));
  const namesOtherGoods = namesIn(withoutOptions(question)).some(
    ({asked}) => !asked.some(isPinned),
  );
  if (!pin || (namesOtherGoods && skill !== 'productDetails')) {
    return undefined;
  }
  if (pins.length > 1) {
    return saying(aboutSeveral(asker, skill, pins, clues));
  }
  const answer = await bySkill(asker, skill, {productId: pin.productId, question});
  if (!answer || skill !== 'productStock') {
    return answer;
  }
  // A count that falls with every sale is no news, but selling out is.
  const left = variantsAskedFor(question, pin).map(({id, stock}) => [id, stock > 0]);
  return {...answer, gist: [asker.context.language, pin.productId, ...left].join()};
}

async function answerTo(asker: Asker, intent: Intent, pins: Pin[], clues: Clues): Answering {
  const {t} = asker;
  const {question, place} = clues.input;
  const [pin] = pins;
  switch (intent) {
    case 'productPrice':
    case 'productStock':
    case 'productDetails':
      return aboutPins(asker, intent, pins, clues);
    case 'shipping':
      return place
        ? bySkill(asker, intent, {productId: pin?.productId, question, place})
        : saying(
            t(
              'Phí và số ngày giao tùy nơi nhận, và hiện ra trước khi bạn đặt. Bạn có thể hỏi “ship về Đà Nẵng bao nhiêu”.',
              'The fee and the days depend on where it goes, and you see them before you order. You can ask “how much is shipping to Đà Nẵng”.',
            ),
          );
    case 'howToBuy':
      return (
        pin &&
        saying(
          t(
            `Bạn bình luận “chốt mã ${pin.number}” hoặc bấm vào món đang ghim để thêm vào giỏ, rồi mở giỏ hàng để đặt.`,
            `Comment “chốt mã ${pin.number}” or tap a pinned product to add it, then order from your cart.`,
          ),
        )
      );
    case 'returnPolicy':
      return bySkill(asker, 'returns', {
        policyOnly: true,
        productId: pins.length === 1 ? pin?.productId : undefined,
      });
    case 'waysToPay':
    case 'authenticity':
      return bySkill(asker, intent, {});
    default:
      return undefined;
  }
}

/** Beside one product and no other subject, a likely question of price or stock is a sure one. */
function asksOnlyOfPin(intent: Intent, question: string, [pin, another]: Pin[]): boolean {
  const named = namingWordsOf(question);
  return (
    ['productPrice', 'productStock'].includes(intent) &&
    pin !== undefined &&
    !another &&
    named.every(isIn(['1', ...wordingOf(pin)].join(' ')))
  );
}

/** Nothing when it is unsure, or when the question is not about the pinned goods or buying them. */
export async function answerInPublic(context: Context, question: string, pinned: Pin[]): Answering {
  const {pins, rest} = subjectOf(question, pinned);
  const {intent, sure} = await understand(rest);
  const asker = askerOf(context, nobody, languageOf(rest) ?? defaultLanguage);
  return intent && (sure || asksOnlyOfPin(intent, rest, pins))
    ? answerTo(asker, intent, pins, readClues(rest, {subject: {}}))
    : undefined;
}
