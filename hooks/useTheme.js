import { ThemeContext } from '@/context/ThemeContext';
import { useRequiredContext } from './useRequiredContext';

export function useTheme() {
  return useRequiredContext(ThemeContext);
}
