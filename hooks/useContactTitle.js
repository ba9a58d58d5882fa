import { useSetting } from './useSetting';

export function useContactTitle() {
  const [provider] = useSetting('provider');
  return provider ? `Contact ${provider.name}` : 'Contact your course provider';
}
