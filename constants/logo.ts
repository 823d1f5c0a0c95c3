/** Luuri's mark on a grid of 100: an L that is also a handset, with two waves leaving it. */
export const logoStrokes = [
  { d: 'M29 30 V48 A23 23 0 0 0 52 71 H70', width: 12 },
  { d: 'M32.5 29 V35', width: 19 },
  { d: 'M65 67.5 H71', width: 19 },
  { d: 'M54 36 A10 10 0 0 1 64 46', width: 6 },
  { d: 'M54 23 A23 23 0 0 1 77 46', width: 6 },
];
