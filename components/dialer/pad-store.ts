import { createStore } from 'zustand';

export interface PadEntry {
  digits: string;
  /** Whose number it is, until it is edited. */
  name?: string;
  problem?: string;
}

/** A store, so that a key redraws the pad and not the whole Dialer. */
export const createPadStore = () => createStore<PadEntry>(() => ({ digits: '' }));

export type PadStore = ReturnType<typeof createPadStore>;
