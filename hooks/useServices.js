import { ServicesContext } from '@/context/ServicesContext';
import { useRequiredContext } from './useRequiredContext';

export function useServices() {
  return useRequiredContext(ServicesContext);
}
