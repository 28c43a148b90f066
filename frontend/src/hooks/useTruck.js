import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getTruck, saveTruck } from '../services/truckService';

const TRUCK_QUERY_KEY = ['account', 'truck'];

export function useTruck() {
  return useQuery({ queryKey: TRUCK_QUERY_KEY, queryFn: getTruck });
}

export function useSaveTruck() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (truck) => saveTruck(truck),
    onSuccess(truck) {
      queryClient.setQueryData(TRUCK_QUERY_KEY, truck);
      queryClient.invalidateQueries({ queryKey: ['loads'] });
    },
  });
}
