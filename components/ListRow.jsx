import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

// Below this window width per unit of font scale, a title needs the icon's space to keep its words whole.
const MIN_SCALED_WIDTH_FOR_ICON = 230;

/** A row with an icon, titles and `details` lines. With `onPress`, `trailing` defaults to a chevron. */
export default function ListRow({
  icon,
  title,
  subtitle,
  details = [],
  color,
  trailing,
  children,
  style,
  ...containerProps
}) {
  const { width, fontScale } = useWindowDimensions();
  const Container = containerProps.onPress ? Touchable : View;
  const detailLines = details.filter(Boolean);
  const hasChevron = containerProps.onPress && trailing === undefined;
  return (
    <Container
      accessible
      aria-label={containerProps.onPress && [title, subtitle, ...detailLines].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...containerProps}
    >
      {width / fontScale >= MIN_SCALED_WIDTH_FOR_ICON && <IconTile icon={icon} color={color} />}
      <View style={styles.content}>
        <AppText variant="heading" color={color} style={styles.title}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="label" color={color} style={styles.title}>
            {subtitle}
          </AppText>
        )}
        {detailLines.map((detail) => (
          <AppText key={detail} variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ))}
        {children}
      </View>
      {hasChevron ? <Icon name="chevron-forward" color="textSecondary" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1 },
  title: { fontWeight: '600' },
});
