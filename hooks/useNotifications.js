import { useEffect } from 'react';
import { PUSH_PREFERENCE_NAMES } from '@/services/PreferenceService';
import { useAccount } from './useAccount';
import { usePreference } from './usePreference';
import { useResource } from './useResource';
import { useServices } from './useServices';
import { useSetting } from './useSetting';
import { useStore } from './useStore';

const NOTIFICATION_TARGETS = {
  reminder: { screenName: 'Course', parameterName: 'runId' },
  evaluation: { screenName: 'Evaluation', parameterName: 'evaluationId' },
  message: { screenName: 'Message', parameterName: 'messageId' },
};

/** Opens the screen of a tapped notification through `navigation`, also when the tap came before it existed. */
export function useNotificationNavigation(navigation) {
  const { store } = useAccount().notifications;
  const tappedData = useStore(store, (state) => state.tappedData);

  useEffect(() => {
    if (!tappedData) return;
    store.setState({ tappedData: null });
    const { screenName, parameterName } = NOTIFICATION_TARGETS[tappedData.type] ?? {};
    if (screenName) navigation.navigate(screenName, { [parameterName]: tappedData[parameterName] });
  }, [navigation, store, tappedData]);
}

/** Returns whether the phone blocks notifications that the participant has asked for, and how to change it. */
export function useNotificationPermission() {
  const { store, requestPermission } = useAccount().notifications;
  const { system } = useServices().device;
  const { hasPermission, wasPermissionDenied } = useStore(store);
  const isAnyPushOn = useResource('prefs', (prefs) => PUSH_PREFERENCE_NAMES.some((name) => prefs[name])).data;

  async function openSettings() {
    // iOS has no notification settings for an app that has never asked.
    if (wasPermissionDenied || !(await requestPermission())) await system.openSettings();
  }

  return { isBlocked: hasPermission === false && Boolean(wasPermissionDenied || isAnyPushOn), openSettings };
}

/** Returns the state and answers of the offer of reminders. After a denial it waits for the permission. */
export function useReminderOffer() {
  const { toasts } = useServices();
  const hasPermission = useStore(useAccount().notifications.store, (state) => state.hasPermission);
  const [hasAnswered, setHasAnswered] = useSetting('hasAnsweredReminderOffer');
  const [wasBlocked, setWasBlocked] = useSetting('wasReminderOfferBlocked');
  const [areRemindersOn, setAreRemindersOn] = usePreference('pushReminders');
  const needsAnswer = hasPermission ? !areRemindersOn : hasPermission === false && !wasBlocked;

  async function acceptOffer() {
    const outcome = await setAreRemindersOn(true);
    if (outcome === 'saved') setHasAnswered(true);
    if (outcome !== 'denied') return;
    setWasBlocked(true);
    toasts.showPermissionDenial('permissions.notificationsDenied');
  }

  return {
    isOffered: !hasAnswered && areRemindersOn !== undefined && needsAnswer,
    acceptOffer,
    declineOffer: () => setHasAnswered(true),
  };
}
