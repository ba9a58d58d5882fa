import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import Banner from './Banner';

/** The end of a paged list: a spinner while `query` loads, or its failure with Retry. */
export default function PageFooter({ query, errorMessage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isLoading || query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  }
  const onPress = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return query.isError && <Banner message={errorMessage} action={{ label: t('common.retry'), onPress }} />;
}
