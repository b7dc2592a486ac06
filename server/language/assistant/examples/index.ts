import type {Language} from '../../../../models/language';
import {english} from './english';
import {aboutTheMarket} from './market';
import {aboutOrders} from './orders';
import {outsideOurScope} from './outside';
import {aboutProducts} from './products';
import {talk} from './talk';

const vietnamese = {
  ...aboutProducts,
  ...aboutOrders,
  ...aboutTheMarket,
  ...outsideOurScope,
  ...talk,
};

export type Intent = keyof typeof vietnamese;

/** Written and labelled by a language model. Semicolons part them, and `fillings` fill their braces. */
export const examples: Record<Language, Record<Intent, string>> = {vi: vietnamese, en: english};

export const intents = Object.keys(vietnamese) as Intent[];
