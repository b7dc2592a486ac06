const LINK = /:\/\/|[\p{L}\d]\.[a-z]{2,}|@/u;
/** With the marks and spaces that group the digits of a price or a phone number. */
const FIGURE = /\d+(?:[.,]\d+| \d{3,})*/g;

function figuresIn(text: string): string[] {
  return Array.from(text.normalize('NFKC').matchAll(FIGURE), ([figure]) =>
    figure.replace(/\D/g, '').replace(/^0+(?=\d)/, ''),
  );
}

/** Whether a text has no link, and no figure that its facts lack. */
export function keepsToFacts(text: string, facts: string): boolean {
  const known = new Set(figuresIn(facts));
  return !LINK.test(text) && figuresIn(text).every(figure => known.has(figure));
}
