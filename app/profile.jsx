import { StyleSheet } from 'react-native';
import { BRAND } from '@/brand';
import AppText from '@/components/AppText';
import ListRow from '@/components/ListRow';
import DownloadsRow from '@/components/profile/DownloadsRow';
import IdentityCard from '@/components/profile/IdentityCard';
import LanguageRow from '@/components/profile/LanguageRow';
import PreferenceSection from '@/components/profile/PreferenceSection';
import SignOutRow from '@/components/profile/SignOutRow';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import Section from '@/components/Section';
import SegmentedControl from '@/components/SegmentedControl';
import { useRefresh } from '@/hooks/useRefresh';
import { useResource } from '@/hooks/useResource';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';

export default function ProfileScreen({ navigation: { navigate } }) {
  const { t } = useTranslation();
  const { data: participant } = useResource('participant');
  const { appVersion } = useServices().device.system;
  const [themePreference, setThemePreference] = useSetting('themePreference');
  const refresh = useRefresh();
  const renderLink = (icon, titleKey, onPress) => (
    <ListRow icon={icon} title={t(titleKey)} onPress={onPress} />
  );

  return (
    <Screen title={t('tabs.profile')} isTab>
      <ScrollContent refresh={refresh}>
        {participant && <IdentityCard participant={participant} />}
        <RowGroup>
          {renderLink('ribbon-outline', 'certificates.title', () => navigate('Certificates'))}
          {renderLink('heart-outline', 'wishlist.title', () => navigate('Wishlist'))}
        </RowGroup>
        <PreferenceSection />
        <Section title={t('profile.appearance')}>
          <SegmentedControl
            role="radio"
            label={t('profile.appearance')}
            options={{
              system: t('profile.systemTheme'),
              light: t('profile.lightTheme'),
              dark: t('profile.darkTheme'),
            }}
            value={themePreference}
            onChange={setThemePreference}
          />
        </Section>
        <Section title={t('profile.app')}>
          <RowGroup>
            <LanguageRow />
            <DownloadsRow />
            {renderLink('help-circle-outline', 'help.title', () => navigate('Help'))}
            {renderLink('shield-checkmark-outline', 'privacy.title', () => navigate('Privacy'))}
            <SignOutRow />
          </RowGroup>
        </Section>
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          {BRAND.appName} {appVersion}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
