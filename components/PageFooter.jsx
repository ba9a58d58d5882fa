import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import Banner from './Banner';

/** The end of a paged list: a spinner while `query` loads, or its failure with Retry. */
export default function PageFooter({ query, errorMessage }) {
  const { colors } = useTheme();
  if (query.isLoading || query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading" color={colors.primary} />;
  }
  const onPress = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return query.isError && <Banner message={errorMessage} action={{ label: 'Retry', onPress }} />;
}
