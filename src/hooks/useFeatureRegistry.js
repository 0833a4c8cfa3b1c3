import { createContext, useContext } from 'react';

export const FeatureRegistryContext = createContext(null);

/** What all features registered: `{screens, signedOutScreens, processTypes}`. */
export const useFeatureRegistry = () => useContext(FeatureRegistryContext);
