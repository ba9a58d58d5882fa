import { isSameText } from '../../foldText.js';
import { ADDRESS, createCoordinateType, FLAG, IDENTIFIER, NAME, TIME_ZONE } from '../cells/columnTypes.js';
import { defineRecordType, hasFilledCell, reparseStoredText } from './defineRecordType.js';

export const venues = defineRecordType({
  name: 'venues',
  table: 'venue',
  columns: {
    id: { type: IDENTIFIER },
    name: { type: NAME },
    address: { type: ADDRESS, isOptional: true },
    city: { type: NAME, isOptional: true },
    online: { type: FLAG, isOptional: true, defaultValue: false },
    lat: { type: createCoordinateType(90), isOptional: true },
    lng: { type: createCoordinateType(180), isOptional: true },
    timeZone: { type: TIME_ZONE, isOptional: true, defaultValue: ({ config }) => config.providerTimeZone },
  },
  completeRecord(group) {
    const { record, stored } = group;
    const hasMoved = stored && !isSameText(record.address, reparseStoredText(ADDRESS, stored.address));
    // Exports write 0, 0 for an address that was never geocoded.
    const isPlaceholder = record.lat === 0 && record.lng === 0;
    for (const field of ['lat', 'lng']) {
      if (isPlaceholder || (hasMoved && !hasFilledCell(group, field))) record[field] = null;
    }
  },
  validateRecord({ record: { address, online, lat, lng } }) {
    if (!address && !online) return { column: 'address', message: 'is required, unless the venue is online' };
    if ((lat === null) === (lng === null)) return undefined;
    return { column: lat === null ? 'lat' : 'lng', message: 'is missing: give both lat and lng, or neither' };
  },
});
