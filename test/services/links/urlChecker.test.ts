import fc from 'fast-check';

import { createUrlChecker } from '../../../src/services/links/urlChecker';
import { createSignatureList } from '../../builders';
import { FAKE_SIGNATURES, FAKE_THREATS } from '../../fakes/fakeSignatures';

const { phishingDomain, spywareDomain } = FAKE_THREATS;
const signatureList = createSignatureList(FAKE_SIGNATURES);
const { findThreat } = createUrlChecker({ signatureList, allowedDomains: [] });

describe('the signature list', () => {
  it.each([
    [`https://${phishingDomain}/`, 'phishingDomain'],
    [`HTTP://WWW.${phishingDomain.toUpperCase()}.:8080/a`, 'phishingDomain'],
    [spywareDomain, 'spywareDomain'],
    ['blog.example/wp-includes/bank/signin', 'urlPattern'],
    [`${phishingDomain}/wp-includes/bank/signin`, 'phishingDomain'],
  ])('reports %s as %s', (url, expectedRule) => {
    expect(findThreat(url)?.rule).toBe(expectedRule);
  });

  it.each([
    `my${phishingDomain}`,
    `${phishingDomain}.org`,
    `https://example.org/${phishingDomain}`,
    `https://${phishingDomain}@example.org/`,
  ])('does not match %s', (url) => {
    expect(findThreat(url)).toBeNull();
  });
});

describe('homographs', () => {
  it.each([
    ['a Cyrillic letter in a brand', 'p\u0430ypal.com', 'paypal.com'],
    ['the same in punycode', 'https://xn--pypal-4ve.com/signin', 'paypal.com'],
    ['a Greek letter in an unlisted name', 'www.t\u03bfwnlibrary.org', 'townlibrary.org'],
    ['a name of Cyrillic look-alikes only', '\u0455\u0441\u043e\u0440\u0435.com', 'scope.com'],
    ['an accent on a brand', 'nätwest.com', 'natwest.com'],
    ['an accent on a brand under a country code', 'amazön.de', 'amazon.com'],
    ['an accent on a brand as a subdomain', 'itaú.example.com.br', 'itau.com.br'],
    ['an accent that anyone can register', 'pöstbank.de', 'postbank.de'],
    ["the accent of a brand's own name", 'crédit-agricole.fr', 'credit-agricole.fr'],
    ['an accent on a misspelled brand', 'santandérr.com', 'santander.com'],
    ['an accent on an English word', 'gardenfúrniture.com', 'gardenfurniture.com'],
    ['accents of no single language', 'zøñka.com', 'zonka.com'],
    ['a letter that no language uses', 'zoṉka.com', 'zonka.com'],
  ])('names the site imitated with %s', (_description, url, imitatedDomain) => {
    expect(findThreat(url)).toMatchObject({ rule: 'homograph', imitatedDomain });
  });

  it('marks the swapped letter', () => {
    expect(findThreat('www.xn--pypal-4ve.com')).toMatchObject({
      displayHost: 'www.p\u0430ypal.com',
      markedIndexes: [5],
    });
  });

  it.each([
    'bücher.de',
    'bücher.com',
    'straße.de',
    'münchen-ferienwohnung.com',
    'crêperie-bretonne.com',
    'résumé.com',
    'hôtel.com',
    'españa.com',
    'clínicadental.com',
    'vídeo.com',
    'fórmula.com',
    'láser.com',
    'www.itaú.com.br',
    'construção.com',
    'cittàdelvino.com',
    'żółw.pl',
    'çiçekçi.com',
    'smørrebrød.com',
    'coördinatie.com',
    'coordenação.com',
    'пример.рф',
    'пример.com',
    'сахар.ru',
    'it-школа.com',
    'παράδειγμα.gr',
    'ตัวอย่าง.com',
    'उदाहरण.भारत',
    'مثال.com',
    'abc商店.jp',
  ])('accepts the ordinary name %s', (host) => {
    expect(findThreat(host)).toBeNull();
  });
});

describe('IP addresses', () => {
  it.each([
    'http://203.0.113.9/a',
    'http://3405803785',
    'http://0xcb.0.0x71.9',
    '[2001:db8::1]:80',
  ])('reports %s', (url) => {
    expect(findThreat(url)?.rule).toBe('ipAddress');
  });

  it.each(['192.168.1.1', '10.0.0.138:8080', '172.20.0.1', '127.1', '[::1]', '[fd00::1]'])(
    'accepts the private address %s',
    (url) => {
      expect(findThreat(url)).toBeNull();
    },
  );
});

describe('redirects', () => {
  it.each([
    [3, undefined],
    [4, 'redirects'],
  ])('judges a redirectCount of %i as %s', (redirectCount, expectedRule) => {
    expect(findThreat('example.org', { redirectCount })?.rule).toBe(expectedRule);
  });
});

describe('ASCII imitations', () => {
  it.each([
    ['paypa1.com', 'paypal.com'],
    ['arnazon.com', 'amazon.com'],
    ['netfliix.com', 'netflix.com'],
    ['faecbook.com', 'facebook.com'],
    ['wellsfergo.com', 'wellsfargo.com'],
    ['paypal.com.example.net', 'paypal.com'],
    ['amazon.co.jp.example.net', 'amazon.com'],
    ['secure-chase.com', 'chase.com'],
    ['hmrcrefund.co.uk', 'hmrc.gov.uk'],
    ['royal-mail-redelivery.com', 'royalmail.com'],
    ['usps.parcel-fee.com', 'usps.com'],
    ['sbi-kyc.in', 'sbi.co.in'],
    ['usps.top', 'usps.com'],
    ['coinbase.pages.dev', 'coinbase.com'],
    ['royalmail-fee.com', 'royalmail.com'],
    ['dhl-zoll.com', 'dhl.com'],
    ['wwwpaypal.com', 'paypal.com'],
    ['paypa1login.com', 'paypal.com'],
    ['trsutwallet.com', 'trustwallet.com'],
    ['paypal.support', 'paypal.com'],
    ['https://www.paypal.com@example.net/', 'paypal.com'],
    ['https://paypal.com@sites.google.com/view/a', 'paypal.com'],
  ])('reports %s as an imitation of %s', (url, imitatedDomain) => {
    expect(findThreat(url)).toMatchObject({ rule: 'brandImitation', imitatedDomain });
  });

  it.each([
    ['a dropped vowel', 'amzon.com', 'amazon.com'],
    ['an n for an m', 'sansung.com', 'samsung.com'],
    ['a subscription word', 'netflix-renew.com', 'netflix.com'],
    ['an accented lure word', 'ameli-sécurité.fr', 'ameli.fr'],
    ['the prefix my', 'mydpd-reschedule.net', 'dpd.com'],
    ['a serial number', 'airbnb.listing-20481.com', 'airbnb.com'],
    ["an unlisted site's address", 'citytolls.com-pay.top', 'citytolls.com'],
    ["an unlisted site's national address", 'www.townbank.co.uk.example.xyz', 'townbank.co.uk'],
  ])('names the site imitated with %s', (_description, url, imitatedDomain) => {
    expect(findThreat(url)).toMatchObject({ rule: 'brandImitation', imitatedDomain });
  });

  it.each([
    ['an English word that is one typo from a brand', 'signpost.com'],
    ["another language's word that is one typo from a brand", 'titkok.hu'],
    ['a bank that is one letter from another bank', 'combank.example'],
    ["a word that starts with a brand's name", 'interactivemaps.netlify.app'],
    ['a subscription word beside a dictionary word', 'visa-renewal.com'],
    ['a word that starts with a subscription word', 'samsung-renewables.com'],
    ["a phrase that spells a brand's name", 'mobilepayments.com'],
    ["a hosting service's serial number", 'spotify-charts-20481.herokuapp.com'],
    ['an address inside a host with an ordinary ending', 'journal.com.proxy.example.se'],
  ])('accepts %s', (_description, url) => {
    expect(findThreat(url)).toBeNull();
  });

  it('marks the swapped character', () => {
    expect(findThreat('www.paypa1.com')?.markedIndexes).toEqual([9]);
  });

  it.each([
    'www.paypal.com',
    'sites.google.com',
    'bit.ly',
    'amazon.ie',
    'secure.login.santander.co.uk',
    'login.microsoftonline.com',
    'www-paypal-com.translate.goog',
    'apple-orchard.com',
    'accounting.example.com',
    'finance.com',
    'whats-new-on-netflix.com',
    'sparkasse-zollernalb.de',
    'netflix-soundtracks.com',
    'apple-pay.examplebank.com',
    'revolutionpayments.com',
    'interactive-support.com',
    'https://google.com@accounts.google.com/',
  ])('accepts %s', (url) => {
    expect(findThreat(url)).toBeNull();
  });
});

describe('the allowlist', () => {
  it.each([
    [phishingDomain, `a.${phishingDomain}`],
    [`  HTTPS://WWW.${phishingDomain.toUpperCase()}/a?b=c `, phishingDomain],
    ['p\u0430ypal.com', 'xn--pypal-4ve.com'],
    ['203.0.113.9', 'http://203.0.113.9/'],
  ])('lets the entry %j cover %s', (entry, url) => {
    expect(createUrlChecker({ signatureList, allowedDomains: [entry] }).findThreat(url)).toBeNull();
  });

  it.each(['1.com', 'com', 'a.paypa1.com'])(
    'does not let the entry %s cover paypa1.com',
    (entry) => {
      const checker = createUrlChecker({ signatureList, allowedDomains: [entry] });

      expect(checker.findThreat('paypa1.com')).not.toBeNull();
    },
  );
});

describe('hostile input', () => {
  const PADDING_COUNT = 200_000;

  it.each([
    ['user info', 'https://', 'a@', phishingDomain],
    ['slashes', 'https:', '/', phishingDomain],
    ['spaces', '', ' ', phishingDomain],
    ['tabs', 'https://', '\t', phishingDomain],
    ['soft hyphens', 'https://', '\u00ad', phishingDomain],
    ['escaped soft hyphens', 'https://', '%C2%AD', phishingDomain],
    ['subdomains', 'https://', 'a.', phishingDomain],
    ['one long label', 'https://', 'é', `.${phishingDomain}`],
    ['zeros in the port', `https://${phishingDomain}:`, '0', '443'],
    ['a path', `https://${phishingDomain}`, '/a', ''],
  ])('finds a host padded with %s', (_description, prefix, padding, suffix) => {
    expect(findThreat(prefix + padding.repeat(PADDING_COUNT) + suffix)?.rule).toBe(
      'phishingDomain',
    );
  });

  it('never throws', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        ...'http:// xn-- . @ : / \\ [ ] % %ff 0x 1 .com paypal é \ud800 \u200d'.split(' '),
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const text = fc.array(fragment).map((fragments) => fragments.join(''));

    fc.assert(
      fc.property(text, (url) => {
        expect(() => findThreat(url)).not.toThrow();
      }),
      { seed: 7, numRuns: 3000 },
    );
  });
});
