import { createElement } from 'react';
import { RefreshControl } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useBottomInset } from './useBottomInset';
import { useTheme } from './useTheme';

/** Returns the props that every ScrollView and FlatList shares. `refresh` is the result of useRefresh. */
export function useScrollProps(refresh) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      ...CONTENT_COLUMN,
      flexGrow: 1,
      gap: SPACING.md,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.lg + bottomInset,
    },
    refreshControl:
      refresh &&
      createElement(RefreshControl, {
        refreshing: refresh.isRefreshing,
        onRefresh: refresh.refreshData,
        tintColor: colors.primary,
        colors: [colors.primary],
        progressBackgroundColor: colors.card,
      }),
  };
}
