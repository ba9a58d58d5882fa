import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useProvider } from '@/hooks/useProvider';
import Banner from './Banner';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Section from './Section';

// In "+44 (0)117 …" the bracketed zero is dialled only without the country code.
const buildPhoneUrl = (phone) => `tel:${phone.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;

export default function ProviderContact() {
  const { provider, error, loadProvider } = useProvider();
  const openUrl = useOpenUrl();

  if (!provider) {
    const retryAction = { label: 'Retry', onPress: loadProvider };
    return error && <Banner message="The contact details could not be loaded." action={retryAction} />;
  }
  return (
    <Section title={`Contact ${provider.name}`}>
      <RowGroup>
        <ListRow
          role="link"
          icon="mail-outline"
          title="E-mail"
          details={[provider.email]}
          onPress={() => openUrl(`mailto:${provider.email}`)}
        />
        {provider.phone && (
          <ListRow
            role="link"
            icon="call-outline"
            title="Phone"
            details={[provider.phone]}
            onPress={() => openUrl(buildPhoneUrl(provider.phone))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
