import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import Icon from './Icon';

const REMOVAL_THRESHOLD = 96;

/**
 * Calls `onRemove` when its content is swiped to the left. `children` is a function of `isDragging`, during
 * which the content must ignore presses: releasing a mouse drag also counts as one. With `isRemoved` the row
 * only keeps its space.
 */
export default function SwipeableRow({ isRemoved, onRemove, children }) {
  const { colors } = useTheme();
  const [isDragging, setIsDragging] = useState(false);
  if (isRemoved) {
    return (
      <View aria-hidden style={styles.removedRow}>
        {children(true)}
      </View>
    );
  }
  return (
    <ReanimatedSwipeable
      rightThreshold={REMOVAL_THRESHOLD}
      // A drag to the right belongs to the navigator's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => setIsDragging(true)}
      onSwipeableWillClose={() => setIsDragging(false)}
      onSwipeableOpen={() => {
        setIsDragging(false);
        onRemove();
      }}
      renderRightActions={() => (
        <View style={[styles.removalArea, { backgroundColor: colors.error }]}>
          <Icon name="trash-outline" color="background" size={24} />
        </View>
      )}
    >
      <View style={{ backgroundColor: colors.card, borderRadius: RADIUS.card }}>{children(isDragging)}</View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  removedRow: { opacity: 0, pointerEvents: 'none' },
  removalArea: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
