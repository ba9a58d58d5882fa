import { IANAZone } from 'luxon';

/** Accepts region names and UTC. Abbreviations are refused, because ICU reads BST as Bangladesh. */
export function isTimeZoneName(name) {
  return /\/|^UTC$/i.test(name) && IANAZone.isValidZone(name);
}
