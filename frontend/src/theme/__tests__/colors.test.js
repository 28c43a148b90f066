import { darkColors, lightColors, TONES } from '../colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combine = (foregrounds, backgrounds) => foregrounds.flatMap((name) => backgrounds.map((other) => [name, other]));

const TEXT_PAIRS = [
  ...combine(
    ['text', 'textSecondary', 'textTertiary', 'primary', 'error'],
    ['background', 'surface', 'surfaceVariant'],
  ),
  ...combine(['onGradient', 'onGradientSecondary'], ['gradientStart', 'gradientEnd', 'gradientChip']),
  ...Object.values(TONES).map(({ text, container }) => [text, container]),
  ['highlight', 'gradientChip'],
  ['onGradient', 'toast'],
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps every text pair at 4.5:1 in the %s theme', (_scheme, colors) => {
  expect(TEXT_PAIRS.filter(([text, ground]) => calculateContrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
});
