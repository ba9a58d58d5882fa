import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_BADGE_COUNT = 99;

function TabButton({ label, icon, badgeCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabs.unread', { tab: label, count: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.error }]}>
          <AppText variant="badge" color="background">
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** The tab bar. Its height follows the text size, and large text moves the second pair of tabs to a new line. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      label={descriptors[route.key].options.title}
      icon={descriptors[route.key].options.icon}
      badgeCount={descriptors[route.key].options.tabBarBadge}
      isSelected={index === state.index}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      }}
    />
  ));
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.bar, safeArea, { backgroundColor: colors.card, borderTopColor: colors.border }]}>
      {/* Yoga ignores a wrapping container's padding when it resolves a percentage minWidth. */}
      <View role="tablist" style={styles.tabList}>
        <View style={styles.pair}>{tabs.slice(0, 2)}</View>
        <View style={styles.pair}>{tabs.slice(2)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabList: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { flexDirection: 'row', flexGrow: 1, minWidth: '50%' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 72,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    alignItems: 'center',
    minWidth: 18,
    marginLeft: SPACING.xs,
    paddingVertical: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
});
