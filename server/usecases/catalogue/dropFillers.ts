import {anyOf} from '../../language/conditions';
import {asPhrase, relevanceTiers, stillTyping, STRONG_TIERS} from '../../language/tiers';
import {withoutFillers} from '../../language/fillers';
import {spell, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {isMet} from '../../records/searchHits';

/** `nồi chiên` for `mua nồi chiên giá rẻ`, unless some title matches it well as typed: `mua he`. */
export async function dropFillers(db: Queries, query: string): Promise<string | undefined> {
  const typed = wordsOf(query);
  const name = withoutFillers(typed);
  if (name === typed) {
    return undefined;
  }
  // Many titles start with "Mùa…", so only the whole phrase shows that `mua` belongs to it.
  const matches =
    name[0] === typed[0]
      ? anyOf(...relevanceTiers(typed).slice(0, STRONG_TIERS))
      : asPhrase(stillTyping(typed, typed));
  return (await isMet(db, matches)) ? undefined : spell(name);
}
