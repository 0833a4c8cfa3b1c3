import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storeStorage } from './storage';

const SIGNED_OUT_STATE = { token: null, user: null, temporaryPassword: null };

/**
 * Signed in: `token` and `user` are set. Signed out: neither is. Expired: only `user` is, and only
 * in memory, so that this user's open screens survive until they sign in again.
 * `temporaryPassword` is also in memory only. It saves typing that password again to replace it.
 */
export const useSessionStore = create(
  persist(() => SIGNED_OUT_STATE, {
    name: 'dealerlane.session',
    storage: storeStorage,
    skipHydration: true,
    partialize: ({ token, user }) => ({ token, user: token ? user : null }),
  }),
);

export function startSession({ token, user }, { password } = {}) {
  const temporaryPassword = user.mustChangePassword ? password : null;
  useSessionStore.setState({ token, user, temporaryPassword });
}

export const expireSession = () => useSessionStore.setState({ token: null });

export const endSession = () => useSessionStore.setState(SIGNED_OUT_STATE);

/** Stores a newer profile. One that arrives after its user signed out is ignored. */
export function updateSessionUser(user) {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState(
      user.mustChangePassword ? { user } : { user, temporaryPassword: null },
    );
  }
}
