import { useServices } from './useServices';
import { useStore } from './useStore';

/** Returns the current result of createI18n as `i18n`, and its `t`. The component re-renders when they change. */
export function useTranslation() {
  const i18n = useStore(useServices().language.store, (state) => state.i18n);
  return { t: i18n.t, i18n };
}
