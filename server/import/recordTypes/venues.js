import {
  createCoordinateType,
  IDENTIFIER,
  MEDIUM_TEXT,
  SHORT_TEXT,
  TIME_ZONE,
} from '../cells/columnTypes.js';
import { defineRecordType } from './defineRecordType.js';

export const venues = defineRecordType({
  name: 'venues',
  table: 'venue',
  columns: {
    id: { type: IDENTIFIER },
    name: { type: SHORT_TEXT },
    address: { type: MEDIUM_TEXT },
    lat: { type: createCoordinateType(90), isOptional: true },
    lng: { type: createCoordinateType(180), isOptional: true },
    timeZone: { type: TIME_ZONE, isOptional: true },
  },
  completeRecord({ record }, { config }) {
    record.timeZone ??= config.providerTimeZone;
  },
  validateRecord({ record: { lat, lng } }) {
    if ((lat === null) === (lng === null)) return undefined;
    return { column: lat === null ? 'lat' : 'lng', message: 'is missing: give both lat and lng, or neither' };
  },
});
