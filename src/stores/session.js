import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storeStorage } from './storage';

/**
 * Signed in: `token` and `user` are set. Signed out: neither is. Expired: only `user` is, and only
 * in memory, so that this user's open screens survive until they sign in again.
 */
export const useSessionStore = create(
  persist(() => ({ token: null, user: null }), {
    name: 'dealerlane.session',
    storage: storeStorage,
    skipHydration: true,
    partialize: ({ token, user }) => ({ token, user: token ? user : null }),
  }),
);

export const startSession = ({ token, user }) => useSessionStore.setState({ token, user });

export const expireSession = () => useSessionStore.setState({ token: null });

export const endSession = () => useSessionStore.setState({ token: null, user: null });

/** Stores a newer profile. One that arrives after its user signed out is ignored. */
export function updateSessionUser(user) {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
}
