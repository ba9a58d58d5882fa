import { useSetting } from './useSetting';
import { useTranslation } from './useTranslation';

export function useContactTitle() {
  const { t } = useTranslation();
  const [provider] = useSetting('provider');
  return provider ? t('contact.providerTitle', { provider: provider.name }) : t('contact.title');
}
