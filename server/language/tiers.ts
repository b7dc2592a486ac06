import {
  allOf,
  anyOf,
  type Asked,
  type Condition,
  everyWord,
  has,
  lacks,
  sameAccents,
  sameTones,
  sideBySide,
  startsWith,
} from './conditions';
import {otherMeaningsOf, wordingsOf} from './dialects';
import {namesOtherThing} from './otherThings';
import {telltalesOf} from './telltales';
import {
  ACCESSORY,
  compoundTerm,
  joinedTerm,
  laterHeadTerm,
  otherThingTerm,
  spelledHeadTerm,
} from './terms';
import {usualSpellingOf} from './usualSpellings';
import {hasAccents, isOnset, isSyllable, saysAt, type Word, wordsOf} from './words';

/** What follows these is not the thing sold, but what it fits, holds, tastes of or comes with. */
const RELATIONS = wordsOf('cho for đựng vị hương hình tặng kèm');

/** Titles put these anywhere after the thing: `áo nam` is "Áo thun nam" before "Móc áo nam". */
const QUALITIES = wordsOf('nam nữ bé bầu chó mèo mini da gỗ tre nhựa inox sứ gốm lụa len vải bạc');

const DESCRIBING = [...QUALITIES, ...wordsOf('cho trẻ em trai gái người lớn thật cotton')];

/** A foreign name for something worn follows its Vietnamese class: `sneaker` is "Giày sneaker". */
const CLASSES = wordsOf('giày dép áo quần váy đầm mũ nón');

/** How many of the best tiers are for the thing itself. */
const NAMING_TIERS = 3;

/** Marks the word that the buyer typed last, if it is still among these. */
export function stillTyping(words: Word[], typed: Word[]): Asked[] {
  return words.map(word => (word === typed.at(-1) ? {...word, unfinished: true} : word));
}

export function anywhere(words: Asked[]): Condition {
  return allOf(sameTones(words), everyWord(words));
}

export function asPhrase(words: Asked[]): Condition {
  return allOf(sideBySide(words), sameTones(words));
}

/** The title starts as an accessory does, or says "cho iPhone" or "vị mật ong". */
function isAbout(words: Word[]): Condition {
  const related = RELATIONS.map(word => has(joinedTerm([word, ...words.slice(0, 1)])));
  return anyOf(has(ACCESSORY), ...related);
}

function startsAsSpelled(words: Word[]): Condition {
  const name = words.slice(0, 2);
  return name.every(({plain}) => isSyllable(plain))
    ? anyOf(has(spelledHeadTerm(name)), has(compoundTerm(joinedTerm(name))))
    : '';
}

/** The title is not another thing that starts with these words, unless the query names one too. */
function isNoOtherThing(words: Word[], length: number): Condition {
  return namesOtherThing(words, length) ? '' : lacks(otherThingTerm(words.slice(0, length)));
}

function isForeign({plain}: Word): boolean {
  return /^[a-z]{3,}$/.test(plain) && !isSyllable(plain);
}

function startsWithItsClass(words: Word[]): Condition {
  const classes = words.length === 1 && words.every(isForeign) ? CLASSES : [];
  return anyOf(
    ...classes.map(word => allOf(startsWith([word, ...words], 2), lacks(otherThingTerm([word])))),
  );
}

/** A foreign word cannot be the second half of a name: `thảm yoga` is also "Thảm tập yoga". */
function isThingAndQuality(words: Word[]): boolean {
  const [thing, quality] = words;
  return (
    words.length === 2 &&
    !!thing &&
    !!quality &&
    ((isSyllable(thing.plain) && isForeign(quality)) ||
      QUALITIES.some(word => saysAt(words, 1, [word])))
  );
}

/** The ways in which a title can have the words whole, with the accents that are meant. */
interface WholeMatches {
  /** It starts with them and is that thing. */
  named: Condition;
  started: Condition;
  /** It is likely that thing, though it starts otherwise. */
  namedLater: Condition;
  /** It has them side by side, and not as what it is for. */
  mentioned: Condition;
  said: Condition;
  /** It is what the first word names. */
  sameKind: Condition;
  isStrict: boolean;
}

function wholeMatchesOf(given: Word[], typed: Word[]): WholeMatches {
  const usual = usualSpellingOf(given);
  const words = usual ?? given;
  // Whoever types some accents means their lack too: `giày da` is not "Giày đá bóng".
  const isStrict = usual !== undefined || typed.some(hasAccents);
  const accents = sameAccents(words, isStrict);
  const said = allOf(sideBySide(words), accents);
  const started = allOf(
    startsWith(words, 3),
    isStrict ? startsAsSpelled(words) : '',
    words.length > 2 ? said : accents,
  );
  const sameKind = allOf(startsWith(words, 1), isNoOtherThing(words, 1));
  return {
    named: anyOf(allOf(started, isNoOtherThing(words, 2)), startsWithItsClass(words)),
    started,
    namedLater: anyOf(
      allOf(has(laterHeadTerm(words.slice(0, 2))), said),
      isThingAndQuality(words) ? allOf(sameKind, accents, everyWord(words)) : '',
    ),
    mentioned: allOf(said, `!${isAbout(words)}`),
    said,
    sameKind,
    isStrict,
  };
}

/**
 * Always seven, so that wordings of different lengths line up. The rarest condition leads each,
 * since a title is tested only until it fails one.
 */
function tiersOf(words: Word[], typed: Word[]): Condition[] {
  const {named, started, namedLater, mentioned, said, sameKind, isStrict} = wholeMatchesOf(
    words,
    typed,
  );
  const [startsWithSyllable, endsWithSyllable] = words.map(({plain}) => isSyllable(plain));
  const typing = stillTyping(words, typed);
  const loosely = anywhere(typing);
  const loosest = anyOf(
    loosely,
    words.length > 2 ? '' : allOf(startsWith(words, 2), sameAccents(words)),
  );
  if (words.length === 1) {
    const akin = startsWithSyllable ? started : anyOf(started, mentioned);
    const begun = allOf(startsWith(typing, 1), loosely);
    return [named, namedLater, akin, mentioned, said, begun, loosest];
  }

  const phraseBegun = allOf(asPhrase(typing), everyWord(words.slice(0, -1)));
  const weakest = [allOf(startsWith(words, 1), sameAccents(words), everyWord(words)), loosest];
  if (words.length > 2) {
    const namedAtLength = allOf(sameKind, sideBySide(words.slice(1)));
    const nearlyNamed = allOf(anyOf(startsWith(words, 2), namedAtLength), loosely);
    return [named, anyOf(nearlyNamed, namedLater), mentioned, said, phraseBegun, ...weakest];
  }

  const begun = allOf(startsWith(typing, 2), phraseBegun);
  if (startsWithSyllable && isOnset(words[1]?.plain ?? '')) {
    // `tu l` is surely unfinished, so what completes it is the thing, and tells which are strays.
    return [anyOf(named, begun), namedLater, mentioned, said, phraseBegun, ...weakest];
  }
  // `tẩy trang` and `vitamin c` are likely finished, unlike `tủ l` and `tu la`.
  const looksFinished = !startsWithSyllable || (isStrict && endsWithSyllable);
  return looksFinished
    ? [named, anyOf(started, namedLater), mentioned, begun, anyOf(said, phraseBegun), ...weakest]
    : [named, anyOf(begun, namedLater), mentioned, said, phraseBegun, ...weakest];
}

/** A lone word has no neighbour to settle its sense: `trà` means `chè`, but not `chè đậu`. */
function inSameSense(words: Word[], typed: Word[], condition: Condition): Condition {
  const others = words === typed || words.length > 1 ? [] : words.flatMap(otherMeaningsOf);
  return allOf(condition, ...others.map(phrase => lacks(joinedTerm(phrase))));
}

/**
 * From the best kind of match to the weakest, which includes them all. A title belongs to the first
 * that it meets. `search_tier_of` tells up to seven apart.
 */
export function relevanceTiers(typed: Word[]): Condition[] {
  const [own = [], ...others] = wordingsOf(typed).map(words =>
    tiersOf(words, typed).map(tier => inSameSense(words, typed, tier)),
  );
  const isNoNamesake = allOf(...telltalesOf(typed).map(lacks));
  return own.map((tier, at) =>
    allOf(
      anyOf(tier, ...others.map(tiers => tiers[at] ?? '')),
      at < NAMING_TIERS ? isNoNamesake : '',
    ),
  );
}

/** How many of the best tiers have the words together, or name the thing with them. */
export const STRONG_TIERS = 4;

/** The thing itself, for sorts that cannot put its accessories last. */
export function isTheThing(typed: Word[]): Condition {
  return allOf(anyOf(...relevanceTiers(typed).slice(0, 2)), matchesWholeWords(typed));
}

/** The titles that have the words side by side: as their own, or as what they are for. */
export function waysOfSaying(typed: Word[]): Record<'mentioned' | 'asAccessory', Condition> {
  const wordings = wordingsOf(typed).map(words => wholeMatchesOf(words, typed));
  const mentioned = anyOf(...wordings.map(wording => wording.mentioned));
  return {mentioned, asAccessory: allOf(anyOf(...wordings.map(({said}) => said)), `!${mentioned}`)};
}

/** Whether the words only say what goods are like, or for whom: `inox`, `trẻ em`. */
export function isOnlyQuality(words: Word[]): boolean {
  return words.every((_, at) => DESCRIBING.some(word => saysAt(words, at, [word])));
}

/** For completing a lone word, which most likely begins the name of a thing. */
export function beginningTiers(typed: Word[]): Condition[] {
  const typing = stillTyping(typed, typed);
  return [allOf(anywhere(typing), startsWith(typing, 1)), anywhere(typing)];
}

export function matchesWholeWords(typed: Word[]): Condition {
  return anyOf(...wordingsOf(typed).map(words => inSameSense(words, typed, anywhere(words))));
}

export function matchesAtAll(typed: Word[]): Condition {
  return anyOf(
    ...wordingsOf(typed).map(words =>
      inSameSense(words, typed, anywhere(stillTyping(words, typed))),
    ),
    typed.length > 2 ? '' : allOf(sameAccents(typed), startsWith(typed, 2)),
  );
}
