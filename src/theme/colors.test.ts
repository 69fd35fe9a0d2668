import { darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceMuted'];
const TONES = Object.keys(lightColors).filter(
  name => `${name}Soft` in lightColors,
);
const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', ...TONES];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(name => SURFACES.map(surface => [name, surface])),
  ...TONES.map(tone => [tone, `${tone}Soft`]),
  ['text', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette meets the WCAG AA text contrast', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    pair =>
      getContrastRatio(pair.map(name => colors[name])) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
