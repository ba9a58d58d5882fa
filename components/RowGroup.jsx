import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import Card from './Card';

/** A card with a divider between its rows. */
export default function RowGroup({ children, ...cardProps }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.group} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.dividedRow, { borderTopColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1 },
});
