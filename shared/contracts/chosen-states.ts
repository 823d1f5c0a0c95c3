/** Apart from the contracts, so that the app can draw its first screen before their schemas are built. */
export const chosenStates = ['available', 'busy', 'away', 'off_duty'] as const;
