import { createStore } from '@/utils/createStore';

const NEW_PHONE_STATE = {
  isAirplaneMode: false,
  hasSlowDownloads: false,
  isAppInBackground: false,
  isBackgroundTaskRegistered: false,
  locale: '',
  badgeCount: 0,
  secureItems: {},
  calendarPermission: 'willGrant',
  calendarEvents: [],
  notificationPermission: 'willGrant',
  scheduledNotifications: [],
  shownNotifications: [],
  receivedPushIds: [],
};

/** Creates the store that holds what a phone's operating system would, starting from `savedState`. */
export function createPhone(savedState) {
  return createStore({ ...NEW_PHONE_STATE, ...savedState });
}

/** Calls `listener` when the value of `stateName` changes. */
export function subscribeToPhoneState(phone, stateName, listener) {
  let value = phone.getState()[stateName];
  return phone.subscribe(() => {
    if (phone.getState()[stateName] === value) return;
    value = phone.getState()[stateName];
    listener();
  });
}

/** The permission `stateName` is 'granted', 'denied', or 'willGrant' or 'willDeny' until it is requested. */
export function createPermissionStandIn(phone, stateName) {
  const hasPermission = async () => phone.getState()[stateName] === 'granted';
  function requestPermission() {
    const isGranted = ['granted', 'willGrant'].includes(phone.getState()[stateName]);
    phone.setState({ [stateName]: isGranted ? 'granted' : 'denied' });
    return hasPermission();
  }
  return { hasPermission, requestPermission };
}
