import { useEffect } from 'react';
import { useAction } from './useAction';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Returns the course `provider`'s details, null until they have been fetched once. */
export function useProvider() {
  const [provider] = useSetting('provider');
  const isOffline = useIsOffline();
  const { runAction: loadProvider, error } = useAction(useServices().settings.refreshProvider);

  useEffect(() => {
    if (!provider) loadProvider();
  }, [provider, isOffline, loadProvider]);

  return { provider, error, loadProvider };
}
