import { createStore } from '@/utils/createStore';

const NEW_PHONE_STATE = {
  isAirplaneMode: false,
  hasSlowDownloads: false,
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
