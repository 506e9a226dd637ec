import { palettes } from '@/design-tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [dark, light] = colours.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(palettes))('all %s text has a contrast of 4.5 on every ground', (_, palette) => {
  const inks = [
    ...['text', 'muted', 'accent', 'error', 'warning', 'clean'].map((name) => palette[name]),
    ...Object.values(palette.script),
  ];
  const grounds = ['ground', 'raised', 'accentWash', 'errorWash', 'warningWash'].map((name) => palette[name]);
  const pairs = [...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])), [palette.onAccent, palette.accent]];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
