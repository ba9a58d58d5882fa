import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { getWallClock } from '@/utils/domain/localTime';

export default function DateTile({ instant, timeZone, color }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const wallClock = getWallClock(instant, timeZone);
  return (
    <View style={[styles.tile, { backgroundColor: colors.tint }]}>
      <AppText variant="overline" color={color}>
        {i18n.formatShortMonth(wallClock)}
      </AppText>
      <AppText variant="title" color={color}>
        {wallClock.getUTCDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minWidth: 50, padding: SPACING.sm - 2, borderRadius: RADIUS.control },
});
