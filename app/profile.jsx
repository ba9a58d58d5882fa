import ListRow from '@/components/ListRow';
import DownloadsRow from '@/components/profile/DownloadsRow';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import Section from '@/components/Section';
import SegmentedControl from '@/components/SegmentedControl';
import { useAuth } from '@/hooks/useAuth';
import { useRefresh } from '@/hooks/useRefresh';
import { useResource } from '@/hooks/useResource';
import { useSetting } from '@/hooks/useSetting';

const THEME_OPTIONS = { system: 'System', light: 'Light', dark: 'Dark' };

export default function ProfileScreen({ navigation }) {
  const { data: participant } = useResource('participant');
  const [themePreference, setThemePreference] = useSetting('themePreference');
  const { signOut } = useAuth();
  const refresh = useRefresh();

  return (
    <Screen title="Profile" isTab>
      <ScrollContent refresh={refresh}>
        {participant && (
          <RowGroup>
            <ListRow icon="person-outline" title={participant.fullName} details={[participant.email]} />
          </RowGroup>
        )}
        <RowGroup>
          <ListRow
            icon="ribbon-outline"
            title="Certificates"
            onPress={() => navigation.navigate('Certificates')}
          />
          <DownloadsRow />
        </RowGroup>
        <Section title="Appearance">
          <SegmentedControl
            role="radio"
            label="Appearance"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={setThemePreference}
          />
        </Section>
        <RowGroup>
          <ListRow icon="help-circle-outline" title="Help" onPress={() => navigation.navigate('Help')} />
          <ListRow icon="log-out-outline" color="error" title="Sign out" trailing={null} onPress={signOut} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
