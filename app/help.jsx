import ProviderContact from '@/components/ProviderContact';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import Section from '@/components/Section';
import TopicList from '@/components/TopicList';
import { HELP_TOPICS } from '@/constants/helpTopics';

export default function HelpScreen() {
  return (
    <Screen title="Help">
      <ScrollContent>
        <ProviderContact />
        <Section title="Common questions">
          <TopicList topics={HELP_TOPICS} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
