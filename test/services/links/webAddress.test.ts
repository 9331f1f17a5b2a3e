import fc from 'fast-check';

import { parseWebAddress } from '../../../src/services/links/webAddress';

it.each([
  ['example.com:8080/a', 'example.com'],
  ['\u200eexample.com\u200e', 'example.com'],
  ['https:example.com', 'example.com'],
  ['https:\\\\example.com\\@other.org', 'example.com'],
  ['https://a:b@other.org@example.com', 'example.com'],
  ['https://example.com#@other.org', 'example.com'],
  ['ht\ntps://exam\tple.com', 'example.com'],
  ['https://%65xample%2Ecom', 'example.com'],
  ['https://ＥＸＡＭＰＬＥ。com', 'example.com'],
  ['https://Bücher.de.', 'xn--bcher-kva.de'],
  ['http://0300.0250.1', '192.168.0.1'],
  ['http://[2001:DB8:0::1]:80/', '[2001:db8::1]'],
])('reads the host of %j as %s', (url, expectedHost) => {
  expect(parseWebAddress(url)?.host).toBe(expectedHost);
});

it.each([
  '',
  '  ',
  'https://',
  'two words.com',
  'mailto:a@example.com',
  'about:blank',
  'http://1.2.3.256',
  'http://%zz.com',
])('finds no web address in %j', (text) => {
  expect(parseWebAddress(text)).toBeNull();
});

it('leaves the query and the fragment out of the path', () => {
  expect(parseWebAddress('example.com/a/b?token=1#c')?.path).toBe('/a/b');
});

it("finds the same host as Node's URL", () => {
  const authoritySettings = { withUserInfo: true, withPort: true, withIPv4Extended: true };
  const urls = fc
    .webUrl({ authoritySettings, withFragments: true })
    .filter((url) => URL.canParse(url));

  fc.assert(
    fc.property(urls, (url) => {
      expect(parseWebAddress(url)?.host).toBe(new URL(url).hostname);
    }),
    { seed: 7, numRuns: 300 },
  );
});
