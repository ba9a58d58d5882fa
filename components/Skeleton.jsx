import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import Card from './Card';

const CARD_COUNT = 3;
const LINE_WIDTHS = ['70%', '45%', '55%'];

export default function Skeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.stack}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor: colors.tint }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  line: { height: SPACING.lg, borderRadius: RADIUS.badge },
});
