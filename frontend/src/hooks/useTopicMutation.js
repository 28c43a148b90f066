import { useMutation, useQueryClient } from '@tanstack/react-query';

/** A mutation that stays pending until the queries of `topic` have been refetched. */
export function useTopicMutation(topic, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: [topic] }) });
}
