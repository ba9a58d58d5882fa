import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import Touchable from './Touchable';

const EDGE_WIDTH = 4;

/**
 * With `onPress` the card is one button. `cornerControl` is a second control beside it in the accessibility
 * tree, because a screen reader cannot reach a button inside a button.
 */
export default function Card({ edgeColor, cornerControl, style, ...containerProps }) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const card = (
    <Container
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        edgeColor && { borderLeftWidth: EDGE_WIDTH, borderLeftColor: colors[edgeColor] },
        cornerControl && styles.cardWithControl,
        style,
      ]}
      {...containerProps}
    />
  );
  if (!cornerControl) return card;
  return (
    <View>
      {card}
      <View style={styles.cornerControl}>{cornerControl}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 1px 3px rgba(16, 24, 40, 0.05)',
  },
  cardWithControl: { paddingRight: MIN_TOUCH_SIZE + SPACING.sm },
  cornerControl: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
