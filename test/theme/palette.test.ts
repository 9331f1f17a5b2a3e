import { alarmPalette, darkPalette, lightPalette } from '../../src/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** Returns the WCAG relative luminance of `color` composited over `baseColor`. */
function getLuminance(color, baseColor) {
  const channels = parseColor(color);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = parseColor(baseColor)
    .map((baseChannel, index) => channels[index] * alpha + baseChannel * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast({ text, fill, base = fill }) {
  const luminances = [getLuminance(text, base), getLuminance(fill, base)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextCombinations(palette) {
  return [
    { text: palette.onPrimary, fill: palette.primary },
    { text: palette.onDanger, fill: palette.danger },
    { text: palette.text, fill: palette.secondaryFill },
    ...[palette.background, palette.card].flatMap((surface) => [
      { text: palette.text, fill: surface },
      { text: palette.mutedText, fill: surface },
      ...Object.values(palette.tones).flatMap(({ text, tint }) => [
        { text, fill: surface },
        { text, fill: tint, base: surface },
      ]),
    ]),
  ];
}

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
  ['alarm', alarmPalette],
])('keeps a text contrast of 4.5 in the %s palette', (_name, palette) => {
  const failures = listTextCombinations(palette).filter(
    (combination) => getContrast(combination) < MIN_TEXT_CONTRAST,
  );

  expect(failures).toEqual([]);
});
