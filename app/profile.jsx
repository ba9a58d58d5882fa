import { StyleSheet } from 'react-native';
import { BRAND } from '@/brand';
import AppText from '@/components/AppText';
import ListRow from '@/components/ListRow';
import DownloadsRow from '@/components/profile/DownloadsRow';
import IdentityCard from '@/components/profile/IdentityCard';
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

const THEME_OPTIONS = { system: 'System', light: 'Light', dark: 'Dark' };

export default function ProfileScreen({ navigation }) {
  const { data: participant } = useResource('participant');
  const { appVersion } = useServices().device.system;
  const [themePreference, setThemePreference] = useSetting('themePreference');
  const refresh = useRefresh();
  const renderLink = (icon, screenName) => (
    <ListRow icon={icon} title={screenName} onPress={() => navigation.navigate(screenName)} />
  );

  return (
    <Screen title="Profile" isTab>
      <ScrollContent refresh={refresh}>
        {participant && <IdentityCard participant={participant} />}
        <RowGroup>
          {renderLink('ribbon-outline', 'Certificates')}
          {renderLink('heart-outline', 'Wishlist')}
        </RowGroup>
        <PreferenceSection />
        <Section title="Appearance">
          <SegmentedControl
            role="radio"
            label="Appearance"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={setThemePreference}
          />
        </Section>
        <Section title="App">
          <RowGroup>
            <DownloadsRow />
            {renderLink('help-circle-outline', 'Help')}
            {renderLink('shield-checkmark-outline', 'Privacy')}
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
