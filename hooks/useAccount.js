import { AccountContext } from '@/context/AccountContext';
import { useRequiredContext } from './useRequiredContext';

export function useAccount() {
  return useRequiredContext(AccountContext);
}
