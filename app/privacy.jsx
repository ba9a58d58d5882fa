import ListRow from '@/components/ListRow';
import DeletionRequestRow from '@/components/profile/DeletionRequestRow';
import ProviderContact from '@/components/ProviderContact';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import Section from '@/components/Section';
import TopicList from '@/components/TopicList';
import { useOpenPrivacyPolicy } from '@/hooks/useOpenPrivacyPolicy';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import { PRIVACY_TOPIC_KEYS } from '@/utils/domain/privacy';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const [provider] = useSetting('provider');
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            role="link"
            icon="document-text-outline"
            title={t('privacy.policy')}
            onPress={openPrivacyPolicy}
          />
          {provider && <DeletionRequestRow provider={provider} />}
        </RowGroup>
        <Section title={t('privacy.yourData')}>
          <TopicList topicKeys={PRIVACY_TOPIC_KEYS} />
        </Section>
        <ProviderContact />
      </ScrollContent>
    </Screen>
  );
}
