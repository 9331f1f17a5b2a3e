import { normalizeHost } from './host';

export interface WebAddress {
  /** The text before the host's `@`, or ''. */
  userInfo: string;
  host: string;
  /** Starts with '/', and has no query or fragment. */
  path: string;
}

/** Anything but controls, white space and directional marks. */
const VISIBLE_CHARACTER = /[^\0- \s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/;
const TABS_AND_NEWLINES = /[\t\n\r]/g;
const WEB_SCHEME = /^https?:/i;
/** `example.com:8080` and `localhost:8080` are hosts with a port. */
const OTHER_SCHEME = /^[a-z][a-z\d+-]*:(?!\d{1,5}(?:[/?#]|$))/i;

function trimInvisibleCharacters(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && !VISIBLE_CHARACTER.test(text.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  return text.slice(text.search(VISIBLE_CHARACTER), endIndex);
}

function splitBefore(text: string, delimiter: RegExp): [string, string] {
  const index = text.search(delimiter);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index)];
}

/**
 * Splits an http(s) URL as the URL Standard does. The scheme may be missing, as in an address bar
 * or a message. Returns null for another scheme or an invalid host. Takes linear time.
 */
export function parseWebAddress(urlText: string): WebAddress | null {
  const url = trimInvisibleCharacters(urlText).replace(TABS_AND_NEWLINES, '');
  if (!WEB_SCHEME.test(url) && OTHER_SCHEME.test(url)) {
    return null;
  }
  const [, afterSlashes] = splitBefore(url.replace(WEB_SCHEME, ''), /[^/\\]/);
  const [authority, afterAuthority] = splitBefore(afterSlashes, /[/\\?#]/);
  const hostIndex = authority.lastIndexOf('@') + 1;
  const host = normalizeHost(authority.slice(hostIndex).replace(/:\d*$/, ''));
  if (host === null) {
    return null;
  }
  const [path] = splitBefore(afterAuthority, /[?#]/);
  return {
    userInfo: authority.slice(0, Math.max(hostIndex - 1, 0)),
    host,
    path: path.replace(/\\/g, '/') || '/',
  };
}
