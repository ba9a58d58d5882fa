import { useContactTitle } from '@/hooks/useContactTitle';
import ContactOptions from './ContactOptions';
import Section from './Section';

export default function ProviderContact({ emailFields }) {
  return (
    <Section title={useContactTitle()}>
      <ContactOptions emailFields={emailFields} />
    </Section>
  );
}
