import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { ONLINE_QUERY_KEY } from '@/services/ResourceCache';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { findPagedRecord } from './useRecordQuery';
import { useResource } from './useResource';
import { useTranslation } from './useTranslation';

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

function useCatalogueQuery(pathSegment, options) {
  const { api, cache } = useAccount();
  return useQuery(
    {
      queryKey: [ONLINE_QUERY_KEY, 'courses', pathSegment],
      queryFn: () => api.sendRequest(`/courses/${encodeURIComponent(pathSegment)}`),
      enabled: useIsFocused(),
      ...options,
    },
    cache.queryClient,
  );
}

/** Returns the query of the `categories` and `cities` on offer, in the alphabetical order of the app's language. */
export function useCourseFilters() {
  const { compareTexts } = useTranslation().i18n;
  const sortFilters = useCallback(
    ({ categories, cities }) => ({
      categories: [...categories].sort(compareTexts),
      cities: [...cities].sort(compareTexts),
    }),
    [compareTexts],
  );
  return useCatalogueQuery('filters', { select: sortFilters });
}

/**
 * Until `detailsQuery` has loaded the dates and the formatted description of `courseId`, `courseQuery` has the copy
 * from Explore or the wishlist.
 */
export function useCatalogueCourse(courseId) {
  const { cache } = useAccount();
  const wishlistItems = useResource('wishlist').data?.items;
  // Read once, so that the screen keeps its course when the heart removes it offline.
  const [listedCourse] = useState(
    () =>
      findPagedRecord(cache, 'courses', courseId) ??
      wishlistItems?.find((item) => item.courseId === courseId)?.course,
  );
  const detailsQuery = useCatalogueQuery(courseId, { gcTime: 0 });
  const courseQuery =
    detailsQuery.error?.code === 'not_found'
      ? { data: null }
      : { ...detailsQuery, data: detailsQuery.data ?? listedCourse };
  return { courseQuery, detailsQuery };
}
