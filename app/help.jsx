import ProviderContact from '@/components/ProviderContact';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import Section from '@/components/Section';
import TopicList from '@/components/TopicList';
import { HELP_TOPIC_KEYS } from '@/constants/helpTopics';
import { useTranslation } from '@/hooks/useTranslation';

export default function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.title')}>
      <ScrollContent>
        <ProviderContact />
        <Section title={t('help.commonQuestions')}>
          <TopicList topicKeys={HELP_TOPIC_KEYS} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
