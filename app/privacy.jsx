import ProviderContact from '@/components/ProviderContact';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import Section from '@/components/Section';
import TopicList from '@/components/TopicList';
import { PRIVACY_TOPICS } from '@/constants/privacyTopics';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollContent>
        <Section title="Your data">
          <TopicList topics={PRIVACY_TOPICS} />
        </Section>
        <ProviderContact />
      </ScrollContent>
    </Screen>
  );
}
