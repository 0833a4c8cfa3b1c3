import { QueryClient } from '@tanstack/react-query';

/** One client serves one user, and is dropped when they sign out. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Screens further down the stack unsubscribe, and must keep their data until they return.
        gcTime: Infinity,
        // One retry covers a dropped connection; if the app is offline by then, it waits.
        retry: (failureCount, error) => failureCount === 0 && error.code === 'unreachable',
        retryDelay: 500,
      },
      // A write is sent when the user asks and never later, so it does not wait for a connection.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
