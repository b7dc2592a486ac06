import type {Product} from '../../models/products';
import {wordingsOf} from '../language/dialects';
import {namesOtherThing} from '../language/otherThings';
import {canBeMisspelled} from '../language/spelling';
import {headsOf, laterHeadsOf} from '../language/titleHeads';
import {readTitle} from '../language/titleTerms';
import {isSyllable, type Word} from '../language/words';
import {type Queries, type Sql, sql, type Transaction} from '../platform/database';

type Indexed = Pick<Product, 'id' | 'storeId' | 'title' | 'category' | 'status'> &
  Partial<Pick<Product, 'sold'>>;

const totals = sql`
  SELECT min(v.price) FILTER (WHERE NOT v.archived) AS price, sum(l.sold) AS sold,
    bool_or(l.available > 0 AND NOT v.archived) AS in_stock,
    max((v.price - v.member_price) * 10000 / v.price)
      FILTER (WHERE l.available > 0 AND NOT v.archived) AS member_discount
  FROM variants v JOIN stock_levels l ON l.variant_id = v.id`;

/** GIN gathers new terms in a list, which makes a batch cheap but which every search must read. */
export function mergeNewTerms(tx: Transaction): void {
  tx.send(sql`SELECT gin_clean_pending_list('search_terms')`);
}

const WORDS_IN_NAME = 8;
const PET_WORDS = new Set(['chó', 'mèo', 'cưng']);

/** As with `bàn phím` and `dây lưng`, the first word alone would name something else. */
function startsWithCompound(thing: Word[]): boolean {
  const pair = thing.slice(0, 2);
  const isRegional = (words: Word[]): boolean => wordingsOf(words).length > 1;
  // Litter is `cát` whether or not its title names the cat.
  const withoutPets = thing.filter(({text}) => !PET_WORDS.has(text));
  return (
    namesOtherThing(withoutPets, 1) || (isRegional(pair) && !pair.some(word => isRegional([word])))
  );
}

/**
 * How the title names the thing, spelled so that like things start alike: without "Hộp 12", with one
 * word for `mũ` and `nón`, and with `bàn phím` as a single word, which no table starts with.
 */
function nameIn(title: string, words: Word[]): string {
  const head = headsOf(title, words).at(-1) ?? [];
  const isCounted = isSyllable(head[0]?.plain ?? '') && /^\d/.test(head[1]?.plain ?? '');
  return spellName((isCounted ? laterHeadsOf(head).at(-1) : undefined) ?? head);
}

export function spellName(thing: Word[]): string {
  const spell = (part: Word[]): string =>
    part.map(({letters, tone}) => `${letters}${tone} `).join('');
  const [start = ''] = wordingsOf(thing.slice(0, 2)).map(spell).sort();
  const name = start + spell(thing.slice(2, WORDS_IN_NAME));
  return startsWithCompound(thing) ? name.replace(/ (?!$)/, '_') : name;
}

/** Gives each product with its terms, kind and name, and the statement that adds the titles' words. */
function readTitles<Titled extends {title: string}>(
  products: Titled[],
): {entries: string; addWords: Sql} {
  const spellings = new Set<string>();
  const entries = products.map(({title, ...product}) => {
    const {terms, words, kind} = readTitle(title);
    words.filter(canBeMisspelled).forEach(word => spellings.add(word.plain));
    return {...product, kind, name: nameIn(title, words), terms: terms.join(' ')};
  });
  return {
    entries: JSON.stringify(entries),
    // In order, so that two sellers who bring the same new words cannot deadlock.
    addWords: sql`
      INSERT INTO search_words SELECT unnest(${[...spellings].sort()}::text[]) ON CONFLICT DO NOTHING`,
  };
}

/** Call it after the products' variants and stock are written, while their stores are held. */
export function indexProducts(tx: Transaction, products: Indexed[]): void {
  const {entries, addWords} = readTitles(
    products.map(({id, storeId, title, category, status, sold = 0}) => {
      return {id, storeId, title, category, sold, active: status === 'active'};
    }),
  );
  tx.send(sql`
    INSERT INTO search_entries AS e
      (product_id, store_id, province_code, sold, price, in_stock, active, on_sale, category, terms,
        member_discount, kind, name)
    SELECT given.id, s.id, s.province_code, given.sold, t.price, t.in_stock, active,
      active AND s.status = 'approved', category, array_to_tsvector(string_to_array(terms, ' ')),
      t.member_discount, kind, given.name
    FROM json_to_recordset(${entries}) AS given
      (id uuid, "storeId" uuid, category text, sold bigint, active boolean, terms text, kind text,
        name text)
    JOIN stores s ON s.id = given."storeId", LATERAL (${totals} WHERE v.product_id = given.id) t
    ORDER BY given.id
    ON CONFLICT (product_id) DO UPDATE
    SET price = excluded.price, in_stock = excluded.in_stock, active = excluded.active,
      on_sale = excluded.on_sale, category = excluded.category, terms = excluded.terms,
      member_discount = excluded.member_discount, kind = excluded.kind, name = excluded.name`);
  mergeNewTerms(tx);
  tx.send(addWords);
}

type Title = Pick<Product, 'id' | 'title'>;

/** The next products by id, which nobody can edit until the transaction ends. */
export function lockTitles(tx: Transaction, after: string, take: number): Promise<Title[]> {
  return tx.rows(sql`
    SELECT id, title FROM products WHERE id > ${after} ORDER BY id LIMIT ${take} FOR SHARE`);
}

/** Gives the number of products whose terms were out of date. */
export function rewriteTerms(tx: Transaction, products: Title[]): Promise<number> {
  const {entries, addWords} = readTitles(products);
  const changed = tx.run(sql`
    UPDATE search_entries e SET terms = fresh, kind = given.kind, name = given.name
    FROM json_to_recordset(${entries}) AS given (id uuid, terms text, kind text, name text),
      array_to_tsvector(string_to_array(given.terms, ' ')) AS fresh
    WHERE e.product_id = given.id AND (e.terms, e.kind, e.name) <> (fresh, given.kind, given.name)`);
  mergeNewTerms(tx);
  tx.send(addWords);
  return changed;
}

/** For drafts that were only published, whose titles need no reading again. Merge after the last. */
export function indexPublished(tx: Transaction, ids: string[]): void {
  tx.send(sql`
    UPDATE search_entries e
    SET active = true, on_sale = (SELECT status = 'approved' FROM stores WHERE id = e.store_id)
    WHERE product_id = ANY (${ids})`);
}

/** Carries a store's status and province over to its products. Call it after the store is updated. */
export function indexStore(tx: Transaction, storeId: string): void {
  tx.send(sql`
    WITH outdated AS (
      SELECT e.product_id, s.province_code, e.active AND s.status = 'approved' AS on_sale
      FROM search_entries e JOIN stores s ON s.id = e.store_id
      WHERE s.id = ${storeId}
        AND (e.province_code, e.on_sale) <> (s.province_code, e.active AND s.status = 'approved')
      ORDER BY e.product_id FOR NO KEY UPDATE OF e)
    UPDATE search_entries e SET province_code = o.province_code, on_sale = o.on_sale
    FROM outdated o WHERE e.product_id = o.product_id`);
  mergeNewTerms(tx);
}

/** Brings these products' sales and stock up to date, and gives the units that each category gained. */
export async function rescoreProducts(
  tx: Transaction,
  ids: string[],
): Promise<{category: string; units: number}[]> {
  tx.send(sql`
    SELECT FROM search_entries WHERE product_id = ANY (${ids})
    ORDER BY product_id FOR NO KEY UPDATE`);
  const gains = await tx.rows<{category: string; units: number}>(sql`
    WITH changed AS (
      UPDATE search_entries e SET sold = t.sold, in_stock = t.in_stock,
        member_discount = t.member_discount
      FROM search_entries was, LATERAL (${totals} WHERE v.product_id = was.product_id) t
      WHERE was.product_id = ANY (${ids}) AND e.product_id = was.product_id
        AND (was.sold, was.in_stock, was.member_discount)
          IS DISTINCT FROM (t.sold, t.in_stock, t.member_discount)
      RETURNING e.category, t.sold - was.sold AS units)
    SELECT category, sum(units) AS units FROM changed GROUP BY category`);
  mergeNewTerms(tx);
  return gains;
}

/** An ad is drawn for a search only among products so marked. */
export function indexAdvertised(tx: Transaction, productId: string, lastDay: string): void {
  tx.send(sql`
    UPDATE search_entries SET advertised_until = greatest(advertised_until, ${lastDay})
    WHERE product_id = ${productId}`);
  mergeNewTerms(tx);
}

export function unmarkAdvertisedBefore(tx: Transaction, day: string): void {
  tx.send(sql`
    UPDATE search_entries SET advertised_until = NULL WHERE product_id = ANY (ARRAY(
      SELECT product_id FROM search_entries WHERE advertised_until < ${day}
      FOR NO KEY UPDATE SKIP LOCKED))`);
  mergeNewTerms(tx);
}

/** Five imagined four-star reviews are mixed in, so that one real review cannot swing the order. */
export function indexRating(tx: Transaction, productId: string): void {
  tx.send(sql`
    UPDATE search_entries SET favour = (
      SELECT 20 * (sum(stars * given) + 5 * 4) / (sum(given) + 5)
      FROM products, unnest(spread) WITH ORDINALITY AS counted (given, stars) WHERE id = product_id)
    WHERE product_id = ${productId}`);
  mergeNewTerms(tx);
}

export async function readKnownWords(db: Queries, spellings: string[]): Promise<Set<string>> {
  const known = await db.rows<{word: string}>(sql`
    SELECT word FROM search_words
    WHERE word = ANY (ARRAY(SELECT string_to_table(${spellings.join(' ')}, ' ')))`);
  return new Set(known.map(row => row.word));
}
