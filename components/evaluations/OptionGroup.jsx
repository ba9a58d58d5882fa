import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import RadioOption from '@/components/RadioOption';
import Touchable from '@/components/Touchable';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { RATING_VALUES } from '@/utils/domain/evaluations';

function RatingOption({ label, isChecked, ...touchableProps }) {
  const { colors } = useTheme();
  const backgroundColor = isChecked ? colors.primary : colors.tint;
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      style={[styles.rating, { backgroundColor }]}
      {...touchableProps}
    >
      <AppText variant="heading" color={isChecked ? 'onPrimary' : 'primary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

function ScaleLabels({ question }) {
  const { t } = useTranslation();
  const lowLabel = question.lowLabel ?? t('evaluation.lowest');
  const highLabel = question.highLabel ?? t('evaluation.highest');
  return (
    <View style={styles.ratingRow}>
      <AppText variant="caption" color="textSecondary" style={styles.lowLabel}>
        {`${RATING_VALUES[0]} = ${lowLabel}`}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.highLabel}>
        {`${RATING_VALUES.at(-1)} = ${highLabel}`}
      </AppText>
    </View>
  );
}

/** The options of a rating or choice `question`. Pressing the answer of an optional question clears it. */
export default function OptionGroup({ question, label, answer, isReadOnly, onChange }) {
  const isRating = question.type === 'rating';
  const Option = isRating ? RatingOption : RadioOption;
  return (
    <>
      <View role="radiogroup" aria-label={label} style={isRating && styles.ratingRow}>
        {(isRating ? RATING_VALUES : question.options).map((value) => (
          <Option
            key={value}
            label={value}
            isChecked={value === answer}
            disabled={isReadOnly}
            onPress={() => onChange(value === answer && !question.required ? undefined : value)}
          />
        ))}
      </View>
      {isRating && <ScaleLabels question={question} />}
    </>
  );
}

const styles = StyleSheet.create({
  ratingRow: { flexDirection: 'row', gap: SPACING.sm },
  lowLabel: { flex: 1 },
  highLabel: { flex: 1, textAlign: 'right' },
  rating: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
  },
});
