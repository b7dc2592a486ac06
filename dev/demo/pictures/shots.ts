/** Each is the middle and the edge of a backdrop. */
export const tints = {
  peach: ['#FFF6E9', '#F7DFC0'],
  butter: ['#FFFBE6', '#F9E8AE'],
  mint: ['#F1FBF2', '#CDE9D4'],
  sky: ['#F1F6FF', '#CFDCF7'],
  rose: ['#FFF3F5', '#F8D5DD'],
  sand: ['#FBF6F1', '#E8DACD'],
  lilac: ['#EFE9FD', '#C9BDEE'],
};

/** One picture: a Fluent illustration on a backdrop. */
export interface Shot {
  icon: string;
  tint: keyof typeof tints;
  /** Degrees around the colour wheel, to show the same thing in another colour. */
  hue?: number;
  closeUp?: boolean;
}

/** A product's gallery: the thing itself, then a picture for each further view. */
export function gallery(icon: string, tint: Shot['tint'], ...views: Partial<Shot>[]): Shot[] {
  return [{}, ...views].map(view => ({icon, tint, ...view}));
}
