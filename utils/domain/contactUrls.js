/** Returns the tel: URL of `phone`. In "+44 (0)117 …" the bracketed zero is dialled only without the country code. */
export function buildPhoneUrl(phone) {
  return `tel:${phone.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}

/** Returns the mailto: URL of an e-mail to `address`, prepared with the optional `subject` and `body` in `fields`. */
export function buildEmailUrl(address, fields = {}) {
  const query = Object.entries(fields)
    .map(([name, text]) => `${name}=${encodeURIComponent(text.replace(/\r?\n/g, '\r\n'))}`)
    .join('&');
  return `mailto:${encodeURIComponent(address).replace('%40', '@')}${query && `?${query}`}`;
}
