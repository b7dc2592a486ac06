import {type SkillName, skillNames} from '../../../models/assistant';
import type {Intent} from '../../language/assistant/examples';
import {namesIn} from '../../language/assistant/names';
import {asksAboutFee, mentionsOrder, wantsAnything} from '../../language/assistant/references';
import {headsOf} from '../../language/titleHeads';
import {spell, wordsOf} from '../../language/words';
import type {Clues} from './clues';
import type {Memory, SkillCall} from './memory';
import {type Asker, MOST_LEFT_OUT, type SkillInput} from './skill';
import {skills} from './skills';
import {recogniseGoods} from './skills/searching';
import {findEach, isOnlyVariant} from './skills/whichProduct';

/** The skill that answers the part of these questions that can be answered. */
const nearestSkills: Partial<Record<Intent, SkillName>> = {
  restock: 'productStock',
  returnPolicy: 'returns',
  warranty: 'returns',
  changeOrder: 'cancelOrder',
};

/** A budget alone narrows the last search, and a name alone answers "what kind of thing?". */
function search({input, budget, namesGoods}: Clues, memory: Memory): SkillCall {
  const skill = 'findProducts';
  if (!namesGoods) {
    const isNarrowing = (budget ?? input.cheapestFirst) && !wantsAnything(input.query ?? '');
    return {skill, input: {...input, query: isNarrowing ? memory.search?.query : ''}};
  }
  const {minPrice, maxPrice} = memory.last?.asksWhich && !budget ? memory.last.input : input;
  return {skill, input: {...input, minPrice, maxPrice}};
}

/** "Cheaper" and "more" go on from the last search, or from the kind of product being discussed. */
async function searchOn(
  asker: Asker,
  intent: Intent,
  clues: Clues,
  memory: Memory,
): Promise<SkillCall> {
  const {productId, productIds = []} = clues.input;
  const shown = await findEach(asker, productId ? [productId] : productIds);
  const title = shown[0]?.title ?? '';
  const kind = spell(headsOf(title, wordsOf(title)).at(-1)?.slice(0, 2) ?? []);
  const before = memory.search ?? {query: kind};
  const exceptIds = [...(before.exceptIds ?? []), ...productIds, ...shown.map(({id}) => id)];
  const input =
    intent === 'cheaper' && shown.length > 0
      ? {query: before.query, maxPrice: Math.min(...shown.map(({price}) => price)) - 1}
      : {...before, exceptIds: [...new Set(exceptIds)].slice(-MOST_LEFT_OUT)};
  return {skill: 'findProducts', input: {...input, ...clues.budget}};
}

/** A message that only names something asks the last question again, about that. */
async function followUp(
  asker: Asker,
  clues: Clues,
  memory: Memory,
): Promise<SkillCall | undefined> {
  const {last} = memory;
  const {input, picks} = clues;
  const again = (taking: keyof SkillInput, otherwise: SkillName): SkillCall =>
    last && skills[last.skill].takes.includes(taking)
      ? {
          skill: last.skill,
          input: {
            ...input,
            place: input.place ?? last.input.place,
            question: clues.namesOption ? input.question : last.input.question,
          },
        }
      : {skill: otherwise, input};

  if (input.orderCode || picks === 'orders') {
    return again('orderCode', 'trackOrder');
  }
  if (picks) {
    return again(last?.asksWhich ? 'productIds' : 'question', 'productDetails');
  }
  if (clues.budget) {
    return search(clues, memory);
  }
  if (input.place) {
    return again('place', 'shipping');
  }
  const namesVariant = await isOnlyVariant(asker, input.productId, input.query ?? '');
  if (namesVariant || !clues.namesGoods) {
    const skill = last?.skill === 'productPrice' ? last.skill : 'productStock';
    return namesVariant || clues.namesOption ? {skill, input} : undefined;
  }
  const wasAboutProduct = last && skills[last.skill].takes.includes('productIds');
  if (!last?.asksWhich && !(await recogniseGoods(asker.context, input.query))?.exact) {
    return undefined;
  }
  return wasAboutProduct ? again('productIds', 'productDetails') : search(clues, memory);
}

export async function chooseSkill(
  asker: Asker,
  intent: Intent,
  clues: Clues,
  memory: Memory,
): Promise<SkillCall | undefined> {
  const {input} = clues;
  const hasProducts = (input.productId ?? input.productIds) !== undefined;
  switch (intent) {
    case 'followUp':
      return followUp(asker, clues, memory);
    case 'findProducts':
      return search(clues, memory);
    case 'cheaper':
    case 'more':
      return hasProducts ? searchOn(asker, intent, clues, memory) : search(clues, memory);
    case 'yes':
      // Saying yes cancels nothing: it brings the button back.
      return memory.last?.skill === 'cancelOrder' ? memory.last : undefined;
  }
  if (
    intent === 'shipping' &&
    (input.orderCode ?? (input.orderId && !hasProducts && !input.place))
  ) {
    return {skill: asksAboutFee(input.question ?? '') ? 'paymentStatus' : 'trackOrder', input};
  }
  const skill = nearestSkills[intent] ?? skillNames.find(name => name === intent);
  // One word that is asked about a product, such as "pin", may well be the name of another.
  const asksOfFeature =
    skill === 'productDetails' &&
    input.productId &&
    namesIn(input.query ?? '').every(({asked}) => asked.length < 2);
  const keepsProduct = asksOfFeature || (clues.pointsBack && skill !== 'compareProducts');
  const isFromProductPage =
    memory.subject.productId !== undefined &&
    !(input.orderId ?? input.orderCode ?? mentionsOrder(input.question ?? ''));
  const policyOnly = intent === 'returnPolicy' || intent === 'warranty' || isFromProductPage;
  return skill && {skill, input: {...input, policyOnly, query: keepsProduct ? '' : input.query}};
}
