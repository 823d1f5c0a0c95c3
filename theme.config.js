// Every colour of the app. A tone has three forms: the plain one for dots and tints, `-text` for text and icons on
// any ground or on its own tint, and `-solid` for a fill under `on-solid` text, or `on-bright` text where the fill
// is green or amber. Text pairs reach 4.5:1.
const light = {
  primary: '#0057FF',
  'primary-text': '#0052F0',
  'primary-solid': '#0057FF',
  success: '#00C896',
  'success-text': '#00745A',
  'success-solid': '#00C896',
  warning: '#FF9500',
  'warning-text': '#9A5200',
  'warning-solid': '#FF9500',
  danger: '#FF3B30',
  'danger-text': '#C4190F',
  'danger-solid': '#E0271C',
  accent: '#8B5CF6',
  'accent-text': '#6D35E0',
  'accent-solid': '#7C46EE',
  muted: '#6B7280',
  'muted-text': '#59606E',
  'muted-solid': '#6B7280',
  background: '#F8FAFF',
  surface: '#FFFFFF',
  raised: '#EEF2F9',
  foreground: '#0D0F14',
  border: '#E2E8F0',
  outline: '#C5CEDC',
  'on-solid': '#FFFFFF',
  'on-bright': '#0D0F14',
  scrim: '#05070C',
};

const dark = {
  ...light,
  primary: '#3D7FFF',
  'primary-text': '#6FA1FF',
  'primary-solid': '#2468F2',
  success: '#00E5A8',
  'success-text': '#00E5A8',
  'success-solid': '#00E5A8',
  warning: '#FFB340',
  'warning-text': '#FFB340',
  'warning-solid': '#FFB340',
  danger: '#FF453A',
  'danger-text': '#FF7A72',
  accent: '#A78BFA',
  'accent-text': '#B9A3FB',
  muted: '#8B95A8',
  'muted-text': '#9AA4B6',
  'muted-solid': '#566074',
  background: '#0D0F14',
  surface: '#161A24',
  raised: '#1F2533',
  foreground: '#F0F4FF',
  border: '#1E2535',
  outline: '#364057',
};

/** Call screens are dark in both themes, with controls that stand out more. */
const call = { ...dark, background: '#0A0F1C', surface: '#132247', raised: '#222D43', border: '#26324A' };

/** One file a weight, since Android picks no weight within a family that was loaded at run time. */
const fonts = {
  light: 'Inter_300Light',
  normal: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  icons: 'material',
};

module.exports = { palettes: { light, dark, call }, fonts };
