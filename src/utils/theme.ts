import type {TextStyle} from 'react-native';

/** The colours that carry a meaning. Each has a text shade and a tint. */
export type Accent = 'primary' | 'danger' | 'success' | 'gold';

/** The colours of text and icons. */
export type Tone = Accent | 'text' | 'muted' | 'onFill' | 'star';

type Ground = 'background' | 'card' | 'raised' | 'primaryFill' | 'primaryDeep' | 'dangerFill';

export interface Theme {
  dark: boolean;
  colors: Record<Tone | Ground | 'border' | 'skeleton' | 'scrim' | 'noStar', string>;
  shadow: string;
}

const fills = {
  primaryFill: '#5B5EEE',
  primaryDeep: '#4649BE',
  dangerFill: '#E11D48',
  onFill: '#FFFFFF',
  scrim: '#020617A6',
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...fills,
    background: '#0F172A',
    card: '#1E293B',
    raised: '#334155',
    skeleton: '#334155',
    border: '#1E3A8A',
    text: '#F1F5F9',
    muted: '#94A3B8',
    primary: '#A5B4FC',
    danger: '#FB7185',
    success: '#10B981',
    gold: '#D4AF37',
    star: '#D4AF37',
    noStar: '#475569',
  },
  shadow: '0 8px 24px rgba(2, 6, 23, 0.55)',
};

export const lightTheme: Theme = {
  dark: false,
  colors: {
    ...fills,
    background: '#F8FAFC',
    card: '#FFFFFF',
    raised: '#F1F5F9',
    skeleton: '#E2E8F0',
    border: '#DBEAFE',
    text: '#0F172A',
    muted: '#64748B',
    primary: '#4F46E5',
    danger: '#BE123C',
    success: '#047857',
    gold: '#71551C',
    star: '#D97706',
    noStar: '#CBD5E1',
  },
  shadow: '0 6px 20px rgba(15, 23, 42, 0.16)',
};

/** The slices of a chart, in either theme. */
export const chartColors = [fills.primaryFill, '#10B981', '#F59E0B', '#EC4899'] as const;

/** A tone at 10%: the ground under an icon or a badge of that tone. */
export function tint(theme: Theme, tone: Tone): string {
  return `${theme.colors[tone]}1A`;
}

/** The margin of a screen, the gap between its cards, and the smallest thing a thumb can hit. */
export const layout = {gutter: 16, gap: 12, target: 44, header: 56} as const;

/** One family per weight: the name is the file's on Android and the PostScript name on iOS. */
export const fonts = {
  400: 'BeVietnamPro-Regular',
  600: 'BeVietnamPro-SemiBold',
  700: 'BeVietnamPro-Bold',
  800: 'BeVietnamPro-ExtraBold',
  900: 'BeVietnamPro-Black',
} as const;

export type Weight = keyof typeof fonts;

// Lines are 1.4 high so that stacked accents (Ấ, Ở) are not clipped.
function face(fontSize: number, weight: Weight): TextStyle {
  return {fontSize, lineHeight: Math.round(fontSize * 1.4), fontFamily: fonts[weight]};
}

function capitals(fontSize: number, weight: Weight, letterSpacing: number): TextStyle {
  return {...face(fontSize, weight), letterSpacing, textTransform: 'uppercase'};
}

export const typography = {
  display: face(30, 900),
  total: face(22, 900),
  title: face(20, 800),
  heading: face(17, 800),
  price: face(15, 900),
  strong: face(14, 700),
  body: face(14, 400),
  chip: face(13, 600),
  caption: face(12, 400),
  tab: face(10, 700),
  header: capitals(16, 700, 1.8),
  button: capitals(14, 900, 0.5),
  section: capitals(13, 800, 0.8),
  label: capitals(10, 800, 0.9),
};

export type TextVariant = keyof typeof typography;
