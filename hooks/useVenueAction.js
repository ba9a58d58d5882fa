import { Platform } from 'react-native';
import { buildDirectionsUrl } from '@/utils/directions';
import { isOnlineVenue } from '@/utils/domain/venues';
import { useOpenUrl } from './useOpenUrl';

/** Returns `{ icon, label, onPress }` for getting to `venue`. */
export function useVenueAction(venue) {
  const openUrl = useOpenUrl();
  return isOnlineVenue(venue)
    ? { icon: 'videocam-outline', label: 'Join online', onPress: () => openUrl(venue.address) }
    : {
        icon: 'navigate-outline',
        label: 'Directions',
        onPress: () => openUrl(buildDirectionsUrl(venue, Platform.OS)),
      };
}
