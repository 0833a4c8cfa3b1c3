import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useWrite } from '../../api';
import { subscribeToApiErrors } from '../../api/http';
import { endSession, startSession, updateSessionUser, useSessionStore } from '../../stores/session';
import * as api from './api';

/** Wraps a request that answers with the profile, so that the session stores its result. */
function withProfileUpdate(request) {
  return async (...requestArguments) => {
    const profile = await request(...requestArguments);
    updateSessionUser(profile);
    return profile;
  };
}

export const useSignIn = (options) => useWrite(api.signIn, { ...options, onSuccess: startSession });

export const useUpdateProfile = (options) =>
  useWrite(withProfileUpdate(api.updateProfile), options);

export const useChangePassword = (options) =>
  useWrite(withProfileUpdate(api.changePassword), options);

/** Returns a function that signs out at once. Offline, the server's session is left to expire. */
export function useSignOut() {
  return () => {
    api.signOut().catch(() => undefined);
    endSession();
  };
}

/**
 * Keeps the stored profile, and with it the permissions, current: on start, on return to the app
 * and after a 403. When an expired session is renewed, it also reloads what is on screen.
 */
export function useProfileSync() {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const firstTokenRef = useRef(token);
  const { refetch } = useQuery({
    queryKey: ['profile'],
    queryFn: withProfileUpdate(api.getProfile),
    enabled: Boolean(token),
    meta: { isPersisted: false },
  });

  useEffect(() => {
    const refetchAfterRefusal = (error) =>
      error.status === 403 && refetch({ cancelRefetch: false });
    return subscribeToApiErrors(refetchAfterRefusal);
  }, [refetch]);

  useEffect(() => {
    if (token && token !== firstTokenRef.current) {
      queryClient.invalidateQueries();
    }
  }, [token, queryClient]);
}
