import { findLinks, getLinkKind } from '../../../src/services/spam/messageLinks';

it.each([
  ['Pay at https://a.example/pay?id=1.', ['https://a.example/pay?id=1']],
  ['Visit:shop.example.com/offer, now', ['shop.example.com/offer']],
  ['(see www.example.org)', ['www.example.org']],
  ['Sign in at p\u0430ypal.com today', ['p\u0430ypal.com']],
  ['Open exam\u200bple.com now', ['example.com']],
  ['Reported as example[.]com', ['example.com']],
  ['Open 203.0.113.9/login now', ['203.0.113.9/login']],
  ['пример.рф', ['пример.рф']],
  ['It costs 4.99', []],
  ['4.99', []],
])('finds in %j the links %j', (text, expectedLinks) => {
  expect(findLinks(text)).toEqual(expectedLinks);
});

it.each([
  ['https://www.paypal.com/help', 'official'],
  ['amazon.co.uk/orders', 'official'],
  ['www.gov.uk/tax', 'official'],
  ['https://sites.google.com/view/bank', 'other'],
  ['https://paypal.com@example.com', 'other'],
  ['https://example.com\\@paypal.com', 'other'],
  ['paypal.com.example.top', 'unusual'],
  ['parcel-rebook.com', 'unusual'],
  ['bit.ly/x1', 'shortened'],
])('rates %s as %s', (link, expectedKind) => {
  expect(getLinkKind(link)).toBe(expectedKind);
});
