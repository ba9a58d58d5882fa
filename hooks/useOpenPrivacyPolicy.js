import { useOpenUrl } from './useOpenUrl';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Returns a function that opens the provider's privacy policy or, until its address is known, the server's own. */
export function useOpenPrivacyPolicy() {
  const { apiUrl } = useServices();
  const [provider] = useSetting('provider');
  const openUrl = useOpenUrl();
  return () => openUrl(provider?.privacyPolicyUrl ?? `${apiUrl}/privacy`);
}
