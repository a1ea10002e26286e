/** Spaces, punctuation, Unicode dashes, and the direction marks that address books put around numbers. */
const PHONE_SEPARATORS = /[\s()./\u200e-\u2015\u202a-\u202e-]/g;
/** The `(0)` in `+44 (0)20`, which is not dialed after a country code. */
const TRUNK_PREFIX = /(\+\d+)\s*\(0\)/;
const EXTENSION = /(?:extension|ext|x)(\d+)$/i;

function encodeAddress(email: string): string {
  return email.split('@').map(encodeURIComponent).join('@');
}

/** Percent-encodes each of `emails`, so that an address cannot add a recipient or a header. */
export function createMailUrl(emails: readonly string[]): string {
  return `mailto:${emails.map(encodeAddress).join(',')}`;
}

/** Removes the formatting of `phone`, dials an extension after a pause, and percent-encodes other symbols. */
export function createPhoneUrl(phone: string): string {
  const dialString = phone.replace(TRUNK_PREFIX, '$1').replace(PHONE_SEPARATORS, '').replace(EXTENSION, ',$1');
  return `tel:${dialString.replace(/[^\w+,]+/g, encodeURIComponent)}`;
}
