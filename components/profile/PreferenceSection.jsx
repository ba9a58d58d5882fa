import Banner from '@/components/Banner';
import RowGroup from '@/components/RowGroup';
import Section from '@/components/Section';
import SwitchRow from '@/components/SwitchRow';
import { useNotificationPermission } from '@/hooks/useNotifications';
import { usePreference } from '@/hooks/usePreference';
import { useResource } from '@/hooks/useResource';
import { useSetting } from '@/hooks/useSetting';

function PreferenceRow({ name, ...rowProps }) {
  const [isOn, setIsOn] = usePreference(name);
  return <SwitchRow isOn={isOn} onChange={setIsOn} {...rowProps} />;
}

export default function PreferenceSection() {
  const { isBlocked, openSettings } = useNotificationPermission();
  const prefsQuery = useResource('prefs');
  const [provider] = useSetting('provider');
  const messagesNote = provider?.remotePushEnabled === false ? 'For now, only shown in the app' : undefined;

  return (
    <Section title="Notifications">
      {prefsQuery.isLoadingError && (
        <Banner
          message="Your choices could not be loaded."
          action={{ label: 'Retry', onPress: prefsQuery.refetch }}
        />
      )}
      {isBlocked && (
        <Banner
          icon="notifications-off-outline"
          color="warning"
          message="Notifications are off."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
      <RowGroup>
        <PreferenceRow name="pushReminders" icon="alarm-outline" title="Course reminders" />
        <PreferenceRow
          name="pushMessages"
          icon="mail-outline"
          title="Messages"
          details={[messagesNote]}
          aria-label="Messages"
          accessibilityHint={messagesNote}
        />
        <PreferenceRow name="pushEvaluations" icon="star-outline" title="Evaluations" />
      </RowGroup>
      <RowGroup>
        <PreferenceRow name="marketingOptIn" icon="pricetag-outline" title="Marketing and offers" />
      </RowGroup>
    </Section>
  );
}
