let deviceTimeZone;

/** Reads the device's zone again. Hermes caches Date's offset until a restart, whereas Intl asks the system. */
export function refreshDeviceTimeZone() {
  deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return deviceTimeZone;
}

/** Returns the device's IANA zone as of the latest refresh, since creating a formatter is slow. */
export function getDeviceTimeZone() {
  return deviceTimeZone ?? refreshDeviceTimeZone();
}
