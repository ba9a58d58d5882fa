import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAuth } from '@/hooks/useAuth';
import { useTranslation } from '@/hooks/useTranslation';
import AppText from './AppText';
import IconButton from './IconButton';
import OfflineBar from './OfflineBar';
import ScreenFrame from './ScreenFrame';
import SplitRow from './SplitRow';

/** A screen with a header: a large `title` when `isTab` is set, otherwise a Back button. */
export default function Screen({ title, isTab = false, headerAction, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useAuth();

  return (
    <ScreenFrame>
      <View style={styles.header}>
        {account && <OfflineBar />}
        <View style={styles.titleRow}>
          {!isTab && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={navigation.goBack}
              style={styles.backButton}
            />
          )}
          <SplitRow style={styles.titleContent}>
            <AppText role="heading" variant={isTab ? 'display' : 'title'}>
              {title}
            </AppText>
            {headerAction}
          </SplitRow>
        </View>
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  titleContent: { flex: 1 },
  backButton: { marginLeft: -SPACING.md },
});
