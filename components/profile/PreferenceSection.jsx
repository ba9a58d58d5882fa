import Banner from '@/components/Banner';
import RowGroup from '@/components/RowGroup';
import Section from '@/components/Section';
import SwitchRow from '@/components/SwitchRow';
import { useNotificationPermission } from '@/hooks/useNotifications';
import { usePreference } from '@/hooks/usePreference';
import { useResource } from '@/hooks/useResource';
import { useSetting } from '@/hooks/useSetting';

function PreferenceRow({ name, title, note, icon }) {
  const [isOn, setIsOn] = usePreference(name);
  return (
    <SwitchRow
      isOn={isOn}
      onChange={setIsOn}
      icon={icon}
      title={title}
      details={[note]}
      aria-label={title}
      accessibilityHint={note}
    />
  );
}

export default function PreferenceSection() {
  const { isBlocked, openSettings } = useNotificationPermission();
  const prefsQuery = useResource('prefs');
  const [provider] = useSetting('provider');
  const messagesNote =
    provider?.remotePushEnabled === false ? 'Can be hours late while the app is closed' : undefined;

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
        <PreferenceRow name="pushMessages" icon="chatbubble-outline" title="Messages" note={messagesNote} />
        <PreferenceRow name="pushEvaluations" icon="star-outline" title="Evaluations" />
      </RowGroup>
      <RowGroup>
        <PreferenceRow
          name="emailMessages"
          icon="mail-outline"
          title="Unread messages by e-mail"
          note="Changes to your courses are always e-mailed"
        />
        <PreferenceRow name="marketingOptIn" icon="pricetag-outline" title="Marketing and offers" />
      </RowGroup>
    </Section>
  );
}
