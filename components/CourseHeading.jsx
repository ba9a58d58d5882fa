import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import AppText from './AppText';

/** The `title` of a course, above a wrapping line of badges and details. */
export default function CourseHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="display">
        {title}
      </AppText>
      <View style={styles.details}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.xs,
    columnGap: SPACING.md,
  },
});
