import { PALETTES } from '../../../constants/theme';

/** WCAG's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TONES = ['accent', 'danger', 'gap', 'goal'];

const GROUNDS_OF = {
  text: ['canvas', 'card', 'raised', 'gapTint', 'accentTint'],
  quiet: ['canvas', 'card', 'raised'],
  onFill: ['accentFill', 'dangerFill'],
  ...Object.fromEntries(TONES.map((tone) => [`${tone}Text`, ['canvas', 'card', `${tone}Tint`]])),
};

test.each(Object.entries(PALETTES))('all text reaches 4.5:1 in the %s palette', (name, palette) => {
  const tooFaint = Object.entries(GROUNDS_OF)
    .flatMap(([ink, grounds]) => grounds.map((ground) => [ink, ground]))
    .filter((pair) => {
      const [a, b] = pair.map((color) => luminance(palette[color]) + 0.05);
      return Math.max(a / b, b / a) < 4.5;
    });
  expect(tooFaint).toEqual([]);
});
