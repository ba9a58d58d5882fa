import { Platform } from 'react-native';
import { buildDirectionsUrl } from '@/utils/directions';
import { useOpenUrl } from './useOpenUrl';
import { useTranslation } from './useTranslation';

/** Returns `{ icon, label, onPress }` for each way to get to a course session of buildSchedule. */
export function useLocationActions({ venue, joinUrl, hasDirections }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return [
    joinUrl && { icon: 'videocam-outline', label: t('course.joinOnline'), onPress: () => openUrl(joinUrl) },
    hasDirections && {
      icon: 'navigate-outline',
      label: t('course.directions'),
      onPress: () => openUrl(buildDirectionsUrl(venue, Platform.OS)),
    },
  ].filter(Boolean);
}
