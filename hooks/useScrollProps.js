import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createElement, useContext } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useTheme } from './useTheme';

/** Returns the props that every ScrollView and FlatList shares. `refresh` is the result of useRefresh. */
export function useScrollProps(refresh) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      ...CONTENT_COLUMN,
      flexGrow: 1,
      gap: SPACING.md,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.lg + (isAboveTabBar ? 0 : bottom),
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
