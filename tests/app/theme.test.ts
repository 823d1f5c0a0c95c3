import { tones } from '@/components/ui/tones';
import { palettes } from '@/theme.config';
import { expect, test } from 'vitest';

const rgb = (hex) => [...Buffer.from(hex.slice(1), 'hex')].map((value) => value / 255);
const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const luminance = ([r, g, b]) => 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b) + 0.05;
const contrast = (...pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));
const tinted = (ground, tone) => ground.map((value, index) => value * 0.9 + tone[index] * 0.1);

test.each(Object.entries(palettes))('all text reaches 4.5:1 in the %s palette', (_name, palette) => {
  const grounds = [palette.background, palette.surface].map(rgb);
  for (const tone of Object.keys(tones)) {
    const tints = grounds.map((ground) => tinted(ground, rgb(palette[tone])));
    for (const ink of [`${tone}-text`, 'muted-text', 'foreground']) {
      for (const ground of [...grounds, ...tints, rgb(palette.raised)]) {
        expect(contrast(rgb(palette[ink]), ground), `${ink} with ${tone}`).toBeGreaterThanOrEqual(4.5);
      }
    }
    expect(contrast(rgb(palette[tones[tone].onSolid]), rgb(palette[`${tone}-solid`])), tone).toBeGreaterThanOrEqual(
      4.5,
    );
  }
});
