import { defineTexts } from '@/lib/i18n/define-texts';

export const playerTexts = defineTexts({
  play: { en: 'Play: %{name}', fi: 'Toista: %{name}', sv: 'Spela upp: %{name}' },
  pause: { en: 'Pause: %{name}', fi: 'Keskeytä: %{name}', sv: 'Pausa: %{name}' },
  position: { en: 'Position', fi: 'Toistokohta', sv: 'Position' },
  speed: { en: 'Speed %{speed}', fi: 'Nopeus %{speed}', sv: 'Hastighet %{speed}' },
  failed: { en: "The audio couldn't be played.", fi: 'Ääntä ei voitu toistaa.', sv: 'Ljudet kunde inte spelas upp.' },
});
