import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useProvider } from '@/hooks/useProvider';
import { useTranslation } from '@/hooks/useTranslation';
import { buildEmailUrl, buildPhoneUrl } from '@/utils/domain/contactUrls';
import Banner from './Banner';
import ListRow from './ListRow';
import RowGroup from './RowGroup';

/** The ways to reach the provider. `emailFields` are the `subject` and `body` of the prepared e-mail. */
export default function ContactOptions({ emailFields, onOpen, ...groupProps }) {
  const { t } = useTranslation();
  const { provider, error, loadProvider } = useProvider();
  const openUrl = useOpenUrl();

  function openContactUrl(url) {
    onOpen?.();
    openUrl(url);
  }

  if (!provider) {
    const retryAction = { label: t('common.retry'), onPress: loadProvider };
    return error && <Banner message={t('contact.loadFailed')} action={retryAction} />;
  }
  return (
    <RowGroup {...groupProps}>
      <ListRow
        role="link"
        icon="mail-outline"
        title={t('common.email')}
        details={[provider.email]}
        onPress={() => openContactUrl(buildEmailUrl(provider.email, emailFields))}
      />
      {provider.phone && (
        <ListRow
          role="link"
          icon="call-outline"
          title={t('contact.phone')}
          details={[provider.phone]}
          onPress={() => openContactUrl(buildPhoneUrl(provider.phone))}
        />
      )}
    </RowGroup>
  );
}
