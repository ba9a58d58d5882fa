import { Platform } from 'react-native';
import { buildDirectionsUrl } from '@/utils/directions';
import { useOpenUrl } from './useOpenUrl';

/** Returns `{ icon, label, onPress }` for each way to get to a course session of buildSchedule. */
export function useLocationActions({ venue, joinUrl, hasDirections }) {
  const openUrl = useOpenUrl();
  return [
    joinUrl && { icon: 'videocam-outline', label: 'Join online', onPress: () => openUrl(joinUrl) },
    hasDirections && {
      icon: 'navigate-outline',
      label: 'Directions',
      onPress: () => openUrl(buildDirectionsUrl(venue, Platform.OS)),
    },
  ].filter(Boolean);
}
