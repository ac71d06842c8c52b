import { colors, tones } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: [string, string, string][] = [
  ['text on the background', colors.text, colors.background],
  ['muted text on the background', colors.textMuted, colors.background],
  ['muted text on a neutral fill', colors.textMuted, tones.neutral.background],
  ['muted text on the brand wash', colors.textMuted, colors.brandWash],
  ['a link on the background', colors.link, colors.background],
  ['white on the primary fill', colors.textInverse, colors.primary],
  ['white on the danger fill', colors.textInverse, tones.danger.foreground],
  ['white on the inverse surface', colors.textInverse, colors.surfaceInverse],
  ...Object.entries(tones).map(([name, tone]): [string, string, string] => [
    `the ${name} tone`,
    tone.foreground,
    tone.background,
  ]),
];

test.each(TEXT_PAIRS)('%s meets WCAG AA', (_name, foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
