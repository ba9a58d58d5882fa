import { useOpenUrl } from './useOpenUrl';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Returns a function that opens the provider's privacy policy or, until its address is known, the server's own. */
export function useOpenPrivacyPolicy() {
  const { apiUrl } = useServices();
  const [provider] = useSetting('provider');
  const [languagePreference] = useSetting('languagePreference');
  const openUrl = useOpenUrl();
  const serverPageUrl = `${apiUrl}/privacy`;
  const url = provider?.privacyPolicyUrl ?? serverPageUrl;
  // The browser knows the phone's languages, but not the one set on Profile.
  return () =>
    openUrl(url === serverPageUrl && languagePreference ? `${url}?lang=${languagePreference}` : url);
}
