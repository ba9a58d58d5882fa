import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

const TRACK_PADDING = 3;

/** `options` maps each value to its label. `role` is 'tab' for switching views and 'radio' for a setting. */
export default function SegmentedControl({ label, options, value, onChange, role = 'tab' }) {
  const { colors } = useTheme();
  // Segments have equal widths until their text needs more, and then wrap.
  const minWidth = `${99 / Object.keys(options).length}%`;
  const [groupRole, stateName] =
    role === 'tab' ? ['tablist', 'aria-selected'] : ['radiogroup', 'aria-checked'];
  return (
    <View style={[styles.track, { backgroundColor: colors.tint }]}>
      {/* Yoga ignores a wrapping container's padding when it resolves a percentage minWidth. */}
      <View role={groupRole} aria-label={label} style={styles.segments}>
        {Object.entries(options).map(([optionValue, optionLabel]) => {
          const isSelected = optionValue === value;
          return (
            <Touchable
              key={optionValue}
              role={role}
              {...{ [stateName]: isSelected }}
              onPress={() => onChange(optionValue)}
              style={[
                styles.segment,
                { minWidth },
                isSelected && [styles.selectedSegment, { backgroundColor: colors.card }],
              ]}
            >
              <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
                {optionLabel}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  track: { padding: TRACK_PADDING, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',

    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  selectedSegment: { boxShadow: '0 1px 3px rgba(16, 24, 40, 0.15)' },
});
