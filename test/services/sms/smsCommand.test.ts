import fc from 'fast-check';

import { parseSmsCommand, SMS_COMMANDS } from '../../../src/services/sms/smsCommand';

const PROPERTY_OPTIONS = { seed: 42, numRuns: 300 };

const passphraseArbitrary = fc.stringMatching(/^[!-~]{6,20}$/);
const whitespaceArbitrary = fc.string({
  unit: fc.constantFrom(' ', '\t', '\n', '\r', '\u00a0', '\u3000'),
  minLength: 1,
  maxLength: 4,
});

it.each(SMS_COMMANDS)('parses %s', (command) => {
  expect(parseSmsCommand(`SEC blue42 ${command}`)).toEqual({ passphrase: 'blue42', command });
});

it.each([
  ['sentence capitals', 'Sec blue42 alarm'],
  ['extra spaces', '  SEC   blue42  ALARM '],
  ['line breaks', 'SEC\nblue42\r\nALARM\n'],
  ['non-breaking spaces', 'SEC\u00a0blue42\u202fALARM'],
  ['direction marks', '\u200fSEC \u2066blue42\u2069 ALARM\u200e'],
  ['a final full stop', 'SEC blue42 ALARM. '],
  ['a space before the full stop', 'SEC blue42 ALARM .'],
  ['a Devanagari full stop', 'SEC blue42 ALARM।'],
  ['full stops that a keyboard joined', 'SEC blue42 ALARM…'],
  ['exclamation marks', 'SEC blue42 ALARM!!'],
  ['quotation marks', '“SEC blue42 ALARM”'],
  ['full-width keywords', 'ＳＥＣ\u3000blue42\u3000ＡＬＡＲＭ。'],
])('accepts %s', (_description, body) => {
  expect(parseSmsCommand(body)).toEqual({ passphrase: 'blue42', command: 'ALARM' });
});

it.each([
  '',
  'SEC ALARM',
  'SEC blue42',
  'blue42 ALARM',
  'SEC blue 42 ALARM',
  'SEC blue42 WIPE',
  'SEC blue42 ALARMS',
  'SECRET blue42 ALARM',
  'SEC blue42 ALARM LOCK',
  'SEC blue42 ALARM?',
  'Liked “SEC blue42 ALARM”',
  'OK ALARM',
])('returns null for "%s"', (body) => {
  expect(parseSmsCommand(body)).toBeNull();
});

it('returns the exact passphrase for any keyword case or spacing', () => {
  const property = fc.property(
    fc.mixedCase(fc.constant('SEC')),
    passphraseArbitrary,
    fc.mixedCase(fc.constantFrom(...SMS_COMMANDS)),
    whitespaceArbitrary,
    fc.constantFrom('', '.', '. '),
    (prefix, passphrase, keyword, whitespace, ending) => {
      const body = [prefix, passphrase, keyword].join(whitespace) + ending;

      expect(parseSmsCommand(body)).toEqual({ passphrase, command: keyword.toUpperCase() });
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('returns null when any word is added to a command', () => {
  const property = fc.property(
    passphraseArbitrary,
    fc.stringMatching(/^\w{1,10}$/),
    fc.nat({ max: 3 }),
    (passphrase, extraWord, index) => {
      const words = ['SEC', passphrase, 'ALARM'];
      words.splice(index, 0, extraWord);

      expect(parseSmsCommand(words.join(' '))).toBeNull();
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
