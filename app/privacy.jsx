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
import { PRIVACY_TOPICS } from '@/utils/domain/privacy';

export default function PrivacyScreen() {
  const [provider] = useSetting('provider');
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Screen title="Privacy">
      <ScrollContent>
        <RowGroup>
          <ListRow
            role="link"
            icon="document-text-outline"
            title="Privacy policy"
            onPress={openPrivacyPolicy}
          />
          {provider && <DeletionRequestRow provider={provider} />}
        </RowGroup>
        <Section title="Your data">
          <TopicList topics={PRIVACY_TOPICS} />
        </Section>
        <ProviderContact />
      </ScrollContent>
    </Screen>
  );
}
