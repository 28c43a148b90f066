import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { RECEIPT_MUTATION_OPTIONS } from '../hooks/useFuelCards';
import { createPersistOptions, createQueryClient } from '../services/queryCache';

/** A stored mutation has no functions, so it gets them from the defaults of its key. */
function createResumableClient() {
  const queryClient = createQueryClient();
  queryClient.setMutationDefaults(RECEIPT_MUTATION_OPTIONS.mutationKey, RECEIPT_MUTATION_OPTIONS);
  return queryClient;
}

/** One user's query cache, stored on the phone. Give it `key={userId}`, so that no two users share one. */
export function QueryProvider({ userId, children }) {
  const [queryClient] = useState(createResumableClient);
  const [persistOptions] = useState(() => userId && createPersistOptions(userId));

  if (!persistOptions) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // A returned promise would delay every query until the mutations end.
      onSuccess={() => void queryClient.resumePausedMutations()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
