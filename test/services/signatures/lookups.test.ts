import fc from 'fast-check';

import { findListedDomain } from '../../../src/services/signatures/domainLookup';
import { createUrlPatternMatcher } from '../../../src/services/signatures/urlPatterns';
import { createSignature, createSignatureList } from '../../builders';

function createDomainList(domains, category = 'phishing') {
  return createSignatureList(
    domains.map((value) => createSignature({ kind: 'domain', category, value })),
  );
}

describe('findListedDomain', () => {
  it.each([
    ['bad.example', 'bad.example'],
    ['login.secure.bad.example', 'bad.example'],
    ['notbad.example', undefined],
    ['bad.example.test', undefined],
    ['example', undefined],
    ['', undefined],
  ])('matches the host %j to %s', (host, expected) => {
    expect(findListedDomain(createDomainList(['bad.example']), host)?.domain).toBe(expected);
  });

  it.each(['phishing', 'spyware'])('reports the category %s', (category) => {
    expect(findListedDomain(createDomainList(['a.test'], category), 'a.test').category).toBe(
      category,
    );
  });

  it('agrees with a linear search', () => {
    const domain = fc.stringMatching(/^[ab_-]{1,2}(\.[ab0]{1,2}){1,2}$/);
    const property = fc.property(
      fc.array(domain, { maxLength: 40 }),
      domain,
      (domains, otherHost) => {
        const list = createDomainList(domains);
        for (const host of [otherHost, ...domains]) {
          const expected = domains.some((listed) => `.${host}`.endsWith(`.${listed}`));
          expect(findListedDomain(list, host) !== null).toBe(expected);
        }
      },
    );

    fc.assert(property, { seed: 5 });
  });
});

it.each([
  ['blog.test/wp-includes/bank/signin.php', true],
  ['blog.test/WP-Includes/a/b/SignIn', true],
  ['blog.test/signin/wp-includes/', false],
  ['blog.test/wp-includes/signin', false],
])('matches a URL pattern in %s: %s', (hostAndPath, expected) => {
  const list = createSignatureList([
    createSignature({ kind: 'urlPattern', value: '/wp-includes/*/signin' }),
  ]);

  expect(createUrlPatternMatcher(list)(hostAndPath) !== null).toBe(expected);
});
