export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;

// Excludes the characters that separate or quote addresses in a mail header, so one value is one recipient.
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]"\\]+@(?:[^\s@,;:<>()[\]"\\.]+\.)+[^\s@,;:<>()[\]"\\.]+$/;

// Phone keyboards and word processors replace an apostrophe with a typographic one.
const APOSTROPHE_PATTERN = /[‘’ʼ´]/g;

export function normaliseEmail(email) {
  return email.trim().toLowerCase().normalize('NFC').replace(APOSTROPHE_PATTERN, "'");
}

export function isValidEmail(email) {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}
