import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Dialog from '@/components/Dialog';
import Icon from '@/components/Icon';
import RadioOption from '@/components/RadioOption';
import Touchable from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

function OptionsFallback({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetching) return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  if (query.isError) {
    return (
      <Banner
        message={t('explore.optionsFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return <AppText color="textSecondary">{t('explore.noOptions')}</AppText>;
}

/** Opens a choice among the `options` that `query` loads. While it has a `value`, pressing it clears that. */
export default function FilterChip({ label, clearLabel, query, options = [], value, onChange }) {
  const { colors } = useTheme();
  const [isChoosing, setIsChoosing] = useState(false);
  const color = value ? 'onPrimary' : 'text';

  function openOptions() {
    setIsChoosing(true);
    if (query.isError) query.refetch();
  }

  function chooseOption(option) {
    setIsChoosing(false);
    onChange(option);
  }

  return (
    <>
      <Touchable
        aria-label={value ? clearLabel : label}
        onPress={() => (value ? onChange(undefined) : openOptions())}
        style={[
          styles.chip,
          { backgroundColor: value ? colors.primary : colors.card, borderColor: colors.border },
        ]}
      >
        <AppText variant="label" color={color} style={styles.label}>
          {value ?? label}
        </AppText>
        <Icon name={value ? 'close' : 'chevron-down'} color={color} size={16} />
      </Touchable>
      <Dialog isVisible={isChoosing} title={label} onClose={() => setIsChoosing(false)}>
        {options.length === 0 && <OptionsFallback query={query} />}
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <RadioOption
              key={option}
              label={option}
              isChecked={option === value}
              onPress={() => chooseOption(option)}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
