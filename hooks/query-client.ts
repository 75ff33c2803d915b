import { QueryClient } from '@tanstack/react-query';

/** Queries whose keys start with this are kept on the device, to be read offline and at launch. */
export const STORED = 'stored';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Screens refetch when they gain focus (useRefresh), so merely mounting an observer need not.
    queries: { gcTime: Infinity, refetchOnMount: false, retry: 1 },
    // Offline, a change fails at once and says so. Only articles wait, in their own queue.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
