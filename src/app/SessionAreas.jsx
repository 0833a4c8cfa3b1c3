import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPersistOptions } from '../api/persistedCache';
import { createQueryClient } from '../api/queryClient';
import { CurrentUserContext, useIsMounted } from '../hooks';
import { SignedInNavigator } from '../navigation/SignedInNavigator';
import { SignedOutNavigator } from '../navigation/SignedOutNavigator';
import { useSessionStore } from '../stores/session';

function SignedInArea({ user, isExpired, initialRoute }) {
  const [queryClient] = useState(createQueryClient);
  const isMounted = useIsMounted();
  const [persistOptions] = useState(() => createPersistOptions(user.id, isMounted));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <CurrentUserContext value={user}>
        <View style={isExpired ? styles.hidden : styles.shown}>
          <SignedInNavigator initialRoute={initialRoute} />
        </View>
      </CurrentUserContext>
    </PersistQueryClientProvider>
  );
}

function SignedOutArea({ initialRoute }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SignedOutNavigator initialRoute={initialRoute} />
    </QueryClientProvider>
  );
}

/**
 * After a session expires, its user's screens stay mounted but hidden behind Sign-in, so a form
 * keeps what was typed. Another user changes the key, which drops those screens and their data.
 */
export function SessionAreas({ initialRoute }) {
  const { token, user } = useSessionStore();
  return (
    <>
      {user && (
        <SignedInArea key={user.id} user={user} isExpired={!token} initialRoute={initialRoute} />
      )}
      {!token && <SignedOutArea initialRoute={initialRoute} />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
