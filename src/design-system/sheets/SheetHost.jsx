import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext(null);

/**
 * Draws open sheets above its `children`. Android has no modal views, so `children` are hidden
 * from TalkBack meanwhile. SheetContainer does the same for VoiceOver.
 */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isHidden = Platform.OS === 'android' && openSheetCount > 0;
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* If the view could be flattened, each change would reattach the native stack. */}
        <View aria-hidden={isHidden} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling sheet as open while it is mounted. */
export function useOpenSheetRegistration() {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
