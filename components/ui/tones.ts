// Spelled out, because Tailwind finds only whole class names.
export const tones = {
  primary: {
    fill: 'bg-primary',
    tint: 'bg-primary/10',
    solid: 'bg-primary-solid',
    onSolid: 'on-solid',
    text: 'text-primary-text',
    border: 'border-primary/30',
  },
  success: {
    fill: 'bg-success',
    tint: 'bg-success/10',
    solid: 'bg-success-solid',
    onSolid: 'on-bright',
    text: 'text-success-text',
    border: 'border-success/30',
  },
  warning: {
    fill: 'bg-warning',
    tint: 'bg-warning/10',
    solid: 'bg-warning-solid',
    onSolid: 'on-bright',
    text: 'text-warning-text',
    border: 'border-warning/30',
  },
  danger: {
    fill: 'bg-danger',
    tint: 'bg-danger/10',
    solid: 'bg-danger-solid',
    onSolid: 'on-solid',
    text: 'text-danger-text',
    border: 'border-danger/30',
  },
  accent: {
    fill: 'bg-accent',
    tint: 'bg-accent/10',
    solid: 'bg-accent-solid',
    onSolid: 'on-solid',
    text: 'text-accent-text',
    border: 'border-accent/30',
  },
  muted: {
    fill: 'bg-muted',
    tint: 'bg-muted/10',
    solid: 'bg-muted-solid',
    onSolid: 'on-solid',
    text: 'text-muted-text',
    border: 'border-muted/30',
  },
} as const;

export type Tone = keyof typeof tones;

/** What text and icons can be coloured with. */
export type Ink = Tone | 'foreground' | 'background' | 'on-solid' | 'on-bright';

export const isTone = (ink: Ink): ink is Tone => ink in tones;

const plainInks = {
  foreground: 'text-foreground',
  background: 'text-background',
  'on-solid': 'text-on-solid',
  'on-bright': 'text-on-bright',
};

export const inkClass = (ink: Ink) => (isTone(ink) ? tones[ink].text : plainInks[ink]);
