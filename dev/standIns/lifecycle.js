import { subscribeToPhoneState } from './createPhone';

/** The app is in the background while `phone` says so, or while `pageLifecycle`, if given, does. */
export function createLifecycleStandIn(phone, pageLifecycle) {
  const isForeground = () => !phone.getState().isAppInBackground && (pageLifecycle?.isForeground() ?? true);
  return {
    isForeground,
    subscribe(listener) {
      const handleChange = () => listener(isForeground());
      const subscriptions = [
        subscribeToPhoneState(phone, 'isAppInBackground', handleChange),
        pageLifecycle?.subscribe(handleChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
