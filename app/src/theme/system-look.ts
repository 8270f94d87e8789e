import { create } from 'zustand';

/** What the rider has asked of every app, in the phone's or browser's own settings. */
export const useSystemLook = create(() => ({
  wantsContrast: false,
  isBoldText: false,
  reduceMotion: false,
}));
