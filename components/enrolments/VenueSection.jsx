import AppText from '@/components/AppText';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import Section from '@/components/Section';
import { useTranslation } from '@/hooks/useTranslation';
import { formatVenueName } from '@/utils/domain/venues';
import { formatVenueAddress, getLocationIcon, hasOneLocation, listFirstPerVenue } from '@/utils/locationText';

/** The venues of `schedule`. Their text can be selected, to take a link or a passcode to another device. */
export default function VenueSection({ schedule }) {
  const { t, i18n } = useTranslation();
  const showsLink = hasOneLocation(schedule);
  const courseSessions = listFirstPerVenue(schedule).filter(
    (courseSession) => showsLink || formatVenueAddress(courseSession),
  );
  if (courseSessions.length === 0) return null;
  return (
    <Section title={courseSessions.length > 1 ? t('course.venues') : t('course.venue')}>
      <RowGroup>
        {courseSessions.map((courseSession) => (
          <ListRow
            key={courseSession.id}
            icon={getLocationIcon(courseSession)}
            title={formatVenueName(i18n, courseSession)}
          >
            {[formatVenueAddress(courseSession), showsLink && courseSession.joinUrl]
              .filter(Boolean)
              .map((text) => (
                <AppText key={text} selectable variant="detail" color="textSecondary">
                  {text}
                </AppText>
              ))}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
