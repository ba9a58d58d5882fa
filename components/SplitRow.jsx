import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

/** Puts its children at opposite ends of a line, or below each other when they do not fit. */
export default function SplitRow({ children, style }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
