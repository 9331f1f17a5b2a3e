import { parseAllowlistEntry } from '../../../src/services/links/allowlist';

it.each([
  [' HTTPS://www.Example.com/a?b ', 'example.com'],
  ['Example. Com', 'example.com'],
  ['*.example.com', 'example.com'],
  ['shop.example.com', 'shop.example.com'],
  ['www.gov.uk', 'www.gov.uk'],
  ['Bücher.de', 'xn--bcher-kva.de'],
  ['http://203.0.113.9:8080', '203.0.113.9'],
])('reduces %j to %s', (text, domain) => {
  expect(parseAllowlistEntry(text)).toEqual({ status: 'valid', domain });
});

it.each([
  ['  ', 'blank'],
  ['my bank', 'invalid'],
  ['com', 'invalid'],
  ['12345', 'invalid'],
  ['a.com,b.com', 'invalid'],
  ['co.uk', 'sharedSuffix'],
  ['pages.dev', 'sharedSuffix'],
])('refuses %j as %s', (text, status) => {
  expect(parseAllowlistEntry(text)).toEqual({ status });
});
