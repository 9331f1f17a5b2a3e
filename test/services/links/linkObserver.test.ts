import { createLinkObserver, createUrlChecker } from '../../../src/services/links';
import { createSignatureList } from '../../builders';
import { FAKE_SIGNATURES } from '../../fakes/fakeSignatures';

const checker = createUrlChecker({
  signatureList: createSignatureList(FAKE_SIGNATURES),
  allowedDomains: [],
});

/** Each step is a new host one second after the last, unless it overrides that. */
function findRules(steps) {
  const observer = createLinkObserver();
  return steps
    .map((overrides, index) => ({
      origin: 'addressBar',
      packageName: 'com.android.chrome',
      urls: [`site${index}.example`],
      elapsedMs: index * 1000,
      hasInteraction: false,
      ...overrides,
    }))
    .flatMap((observation) => observer.findThreats(observation, checker))
    .map(({ threat }) => threat.rule);
}

it('reports the fourth redirect', () => {
  expect(findRules([{ hasInteraction: true }, {}, {}, {}, {}])).toEqual(['redirects']);
});

it.each([
  ['three redirects', [{}, {}, {}, {}]],
  ['a change after 3 s', [{}, {}, {}, {}, { elapsedMs: 6000 }]],
  ['a change after a tap', [{}, {}, { hasInteraction: true }, {}, {}]],
  [
    'a change after a tap on the same host',
    [{}, {}, {}, {}, { urls: ['site3.example/a'], hasInteraction: true }, {}],
  ],
  ['a change in another browser', [{}, {}, {}, {}, { packageName: 'org.mozilla.firefox' }]],
  ['changes of path', [1, 2, 3, 4, 5].map((page) => ({ urls: [`site.example/${page}`] }))],
  ['links in messages', Array(5).fill({ origin: 'message' })],
])('does not report %s', (_description, steps) => {
  expect(findRules(steps)).toEqual([]);
});

it.each([
  ['addressBar', '3.14', []],
  ['addressBar', '203.0.113.9', ['ipAddress']],
  ['message', '2.0.1.4', []],
  ['message', 'http://203.0.113.9', ['ipAddress']],
])('judges the %s text %s as %j', (origin, url, expectedRules) => {
  expect(findRules([{ origin, urls: [url] }])).toEqual(expectedRules);
});
