import Banner from '@/components/Banner';
import RowGroup from '@/components/RowGroup';
import Section from '@/components/Section';
import SwitchRow from '@/components/SwitchRow';
import { useNotificationPermission } from '@/hooks/useNotifications';
import { usePreference } from '@/hooks/usePreference';
import { useResource } from '@/hooks/useResource';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';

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
  const { t } = useTranslation();
  const { isBlocked, openSettings } = useNotificationPermission();
  const prefsQuery = useResource('prefs');
  const [provider] = useSetting('provider');
  const messagesNote = provider?.remotePushEnabled === false ? t('preferences.messagesNote') : undefined;

  return (
    <Section title={t('preferences.title')}>
      {prefsQuery.isLoadingError && (
        <Banner
          message={t('preferences.loadFailed')}
          action={{ label: t('common.retry'), onPress: prefsQuery.refetch }}
        />
      )}
      {isBlocked && (
        <Banner
          icon="notifications-off-outline"
          color="warning"
          message={t('preferences.blocked')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      <RowGroup>
        <PreferenceRow name="pushReminders" icon="alarm-outline" title={t('preferences.reminders')} />
        <PreferenceRow
          name="pushMessages"
          icon="chatbubble-outline"
          title={t('messages.title')}
          note={messagesNote}
        />
        <PreferenceRow name="pushEvaluations" icon="star-outline" title={t('preferences.evaluations')} />
      </RowGroup>
      <RowGroup>
        <PreferenceRow
          name="emailMessages"
          icon="mail-outline"
          title={t('preferences.emailMessages')}
          note={t('preferences.emailMessagesNote')}
        />
        <PreferenceRow name="marketingOptIn" icon="pricetag-outline" title={t('preferences.marketing')} />
      </RowGroup>
    </Section>
  );
}
