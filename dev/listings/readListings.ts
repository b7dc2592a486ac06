import {readFile} from 'node:fs/promises';
import {gunzipSync} from 'node:zlib';
import {z} from 'zod';
import {lineOfText} from '../../models/fields';
import {PRICE} from '../../models/sellerProducts';
import {SetupProblem} from '../server/SetupProblem';
import {categoryNamed} from './categories';

const PROBLEMS_SHOWN = 10;

const listingSchema = z.object({
  // Some Vietnamese keyboards leave their backspaces in the text.
  title: z
    .string()
    .overwrite(title => title.replace(/(?!\s)\p{Cc}/gu, ''))
    .pipe(lineOfText(1, 5000)),
  price: z.int().min(PRICE.least).max(PRICE.most),
  category: z.string().transform(categoryNamed),
  sold: z.int32().min(0).nullish(),
});
export type Listing = z.output<typeof listingSchema>;

async function readText(file: string): Promise<string> {
  try {
    const bytes = await readFile(file);
    return new TextDecoder('utf-8', {fatal: true}).decode(
      /\.gz$/i.test(file) ? gunzipSync(bytes) : bytes,
    );
  } catch (error) {
    throw new SetupProblem(`${file} cannot be read: ${(error as Error).message}`);
  }
}

function sayWhy(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  return issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : 'not one JSON object';
}

/** Reads lines of `{title, price, category, sold?}`. A bad line is left out and reported. */
export async function readListings(file: string): Promise<Listing[]> {
  const listings: Listing[] = [];
  const problems: string[] = [];
  (await readText(file)).split(/\r\n?|\n/).forEach((line, at) => {
    try {
      if (line.trim() !== '') {
        listings.push(listingSchema.parse(JSON.parse(line)));
      }
    } catch (error) {
      problems.push(`line ${at + 1}: ${sayWhy(error)}`);
    }
  });

  if (listings.length === 0) {
    throw new SetupProblem(`${file} has no listings (${problems[0] ?? 'it is empty'})`);
  }
  problems.slice(0, PROBLEMS_SHOWN).forEach(problem => console.warn(`Left out ${problem}`));
  if (problems.length > PROBLEMS_SHOWN) {
    console.warn(`Left out ${problems.length} lines in all`);
  }
  return listings;
}
