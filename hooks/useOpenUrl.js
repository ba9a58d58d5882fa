import { useServices } from './useServices';

/** Returns a function that opens a URL outside the app, or says that no app can. */
export function useOpenUrl() {
  const { device, toasts } = useServices();
  return (url) =>
    device.system
      .openUrl(url)
      .catch(() => toasts.showToast({ messageKey: 'errors.noAppForLink', tone: 'error' }));
}
