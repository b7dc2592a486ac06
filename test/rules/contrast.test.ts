import {describe, expect, test} from 'vitest';
import {darkTheme, lightTheme, tint} from '../../src/utils/theme';

const channels = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

/** Paints layers from the bottom up. */
function flatten(layers) {
  return layers.map(channels).reduce((below, above) => {
    const alpha = above[3] ?? 1;
    return below.map((value, at) => value * (1 - alpha) + above[at] * alpha);
  });
}

function luminance(layers) {
  const [red, green, blue] = flatten(layers).map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ...ground) {
  const [darker, lighter] = [luminance([text]), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test("the measure gives WCAG's known ratios", () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
  expect(contrast('#FFFFFF', '#FFFFFF', '#00000088')).toBeCloseTo(4.48);
});

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('the %s theme', (_, theme) => {
  const {colors} = theme;
  const badges = ['text', 'primary', 'danger', 'success', 'gold'];
  const pairs = [
    ...['background', 'card'].flatMap(ground => [
      ...[...badges, 'muted'].map(tone => [tone, ground, [colors[ground]]]),
      ...badges.map(tone => [tone, `its tint over ${ground}`, [colors[ground], tint(theme, tone)]]),
    ]),
    ...['text', 'primary'].map(tone => [tone, 'raised', [colors.raised]]),
    ...['primaryFill', 'primaryDeep', 'dangerFill'].map(fill => ['onFill', fill, [colors[fill]]]),
    ['onFill', 'the scrim over a white picture', ['#FFFFFF', colors.scrim]],
  ];

  test.each(pairs)('%s is readable on %s', (tone, _ground, layers) => {
    expect(contrast(colors[tone], ...layers)).toBeGreaterThanOrEqual(4.5);
  });
});
