export { parseAllowlistEntry } from './allowlist';
export { decodeHost } from './host';
export { createLinkObserver } from './linkObserver';
export { createUrlChecker } from './urlChecker';
