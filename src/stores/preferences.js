import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storeStorage } from './storage';

/** `language` is 'system', 'en' or 'zh'. `appearance` is 'system', 'light' or 'dark'. */
export const usePreferenceStore = create(
  persist(() => ({ language: 'system', appearance: 'system' }), {
    name: 'dealerlane.preferences',
    storage: storeStorage,
    skipHydration: true,
  }),
);

export const setLanguage = (language) => usePreferenceStore.setState({ language });

export const setAppearance = (appearance) => usePreferenceStore.setState({ appearance });
