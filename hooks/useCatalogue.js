import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ONLINE_QUERY_KEY } from '@/services/ResourceCache';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useRecordQuery } from './useRecordQuery';
import { useResource } from './useResource';

const SEARCH_DEBOUNCE_MS = 250;

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}

/** Searches the catalogue. The previous results stay until those of the latest parameters have arrived. */
export function useCourseSearch({ searchText, category, city }) {
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const isFiltered = Boolean(query || category || city);
  return {
    ...usePagedQuery('courses', { query, category, city }, { placeholderData: keepPreviousData }),
    isFiltered,
  };
}

export function useCourseFilters() {
  const { api, cache } = useAccount();
  const options = {
    queryKey: [ONLINE_QUERY_KEY, 'courses', 'filters'],
    queryFn: () => api.sendRequest('/courses/filters'),
  };
  return useQuery(options, cache.queryClient).data ?? { categories: [], cities: [] };
}

export function useCatalogueCourse(courseId) {
  const { data: savedCourse } = useResource(
    'wishlist',
    ({ items }) => items.find((item) => item.courseId === courseId)?.course,
  );
  return useRecordQuery('courses', courseId, savedCourse);
}
