import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { searchCities } from '../services/geoService';
import { useDebouncedValue } from './useDebouncedValue';

const createQueryOptions = (text) =>
  queryOptions({
    queryKey: ['cities', text],
    queryFn: () => searchCities(text),
    // Offline, the request fails at once with its reason instead of waiting.
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    meta: { persist: false },
  });

/** The cities that match what the user is typing. */
export function useCitySearch(text) {
  const searchText = useDebouncedValue(text.trim());
  return useQuery({ ...createQueryOptions(searchText), enabled: searchText !== '', placeholderData: keepPreviousData });
}

/** Returns a function that resolves to the one city that a text means, or to undefined if it is unclear. */
export function useResolveCity() {
  const queryClient = useQueryClient();

  return async (text) => {
    // The suggestions under the field show a failure.
    const cities = await queryClient.fetchQuery(createQueryOptions(text.trim())).catch(() => []);
    return cities.find((city) => city.isExact);
  };
}
