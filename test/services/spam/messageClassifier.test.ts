import { statSync } from 'node:fs';

import fc from 'fast-check';

import { classifyMessage } from '../../../src/services/spam/messageClassifier';

// Every message here is model-labelled, and none is a training message.
const SCAM =
  'Your account has been suspended. Verify your details now at http://login-centre.example';

describe('legitimate messages', () => {
  it.each([
    '449021 is your Monzo login code. Never share it.',
    'URGENT: use verification code 7714 immediately, it expires in 60 seconds.',
    'Your one-time password for the payment of EUR 12.00 at Bakery Nord with card ending 1201 is 550914.',
    'Do not share your OTP with anyone. OTP: 120993. Not you? Call 1800 555 0190',
    '820417 is the OTP for your loan application. Do not share it. For help call 18005550101',
    'Use OTP 4410 to redeem your reward points worth Rs 250. Do not share it with anyone.',
    '771204 is your OTP to update your KYC details. Never share it with anyone.',
    'Your Northloom code is 660142.\n\n@northloom.com #660142',
    'Your code is 660142. Do not share it with anyone.\n\n@shop-north.com #660142',
    'आपके बैंक लेनदेन के लिए ओटीपी 904412 है। किसी को न बताएं।',
    'आपका ओटीपी ९०४४१२ है। सहायता के लिए 18005550101 पर कॉल करें।',
    'Tu código de acceso es 118244',
  ])('never blocks the one-time code %j', (body) => {
    expect(classifyMessage(body).verdict).not.toBe('spam');
  });

  it.each([
    'Rs 310.00 debited from A/c XX7712 on 02-01-27. Not you? Call 18005550122 immediately.',
    'Your card ending in 4410 was charged $82.10 at HOME DEPOT.',
    'INR 52,000 credited to a/c **8812 towards salary. Avl bal INR 60,114.',
    'Cashback of Rs 25 credited to your A/c XX1180. Avl bal Rs 904.',
    'Rs 8,100 debited from A/c XX1180 towards your loan. Queries? Call 18005550122',
    'Payment of £30.00 received. Your available balance is £410.22.',
  ])('never blocks the bank alert %j', (body) => {
    expect(classifyMessage(body).verdict).not.toBe('spam');
  });

  it.each([
    'Northloom: your wool blanket has shipped. Track it: https://nlm.example/t/7 Reply STOP to opt out',
    'Your appointment at Hill Clinic is confirmed for 3 May. Manage it at https://hill.example/a/2',
    'Thank you for dining at Saffron. Please share your feedback: https://saffron.example/f',
    'Your water bill of Rs 410 is due on 9 June. View it at https://water.example/b Please ignore if paid.',
  ])('does not block the business notice %j', (body) => {
    expect(classifyMessage(body).verdict).not.toBe('spam');
  });

  it.each([
    'Running ten minutes late, order me a coffee please',
    'Your order has shipped and arrives on Monday. Track it at https://www.amazon.co.uk/orders',
    'Reminder: your dentist appointment is on 4 May at 9:00.',
    'Kal office nahi aa paunga, tabiyat theek nahi hai',
    'आज शाम को घर जल्दी आ जाना',
    'Nos vemos mañana en la estación',
    'https://www.example.org/news/otters',
    '+1 202 555 0100',
    '',
  ])('finds no warning sign in %j', (body) => {
    expect(classifyMessage(body)).toEqual({ verdict: 'ham', reasons: [] });
  });
});

describe('spam', () => {
  it.each([
    ['accountThreat', SCAM],
    [
      'deliveryProblem',
      'We were unable to deliver your package. Pay a 1.50 fee at post-rebook.top',
    ],
    [
      'penalty',
      'You have an unpaid toll. Pay today or face a penalty: https://tollroads.example/p',
    ],
    ['prize', 'You are our lucky winner! Call 07700 900123 to claim your £2000 prize'],
    ['easyMoney', 'Part-time job from home, earn $500 a day. WhatsApp +1 202 555 0101'],
    ['promotion', 'Mega sale! Flat 50% off on all brands. Shop now bit.ly/x1 T&C apply'],
    ['accountThreat', 'आपका खाता ब्लॉक कर दिया गया है। तुरंत लिंक पर क्लिक करें http://khata.example'],
  ])('is explained by %s: %j', (sign, body) => {
    expect(classifyMessage(body)).toEqual({
      verdict: 'spam',
      reasons: expect.arrayContaining([sign]),
    });
  });

  it.each([
    `Your code is 123456. ${SCAM}`,
    `${SCAM} Your OTP is 123456. Do not share it.`,
    'You won a £900 prize! Your code is 4412. Do not share it. Call 07700 900123 to claim.',
    'OTP 123456. You have won Rs 25 lakh lottery. Reply with your bank details to claim.',
    'Your verification code is 5512. Not you? Visit https://helpdesk.example/cancel',
    'Use code 4412 for 50% off in our mega sale. Shop now, offer ends tonight! Reply STOP to opt out',
    'Rs 9,000 debited from A/c XX1234. If not done by you, click http://dispute.example',
  ])('does not pass as a code or an alert: %j', (body) => {
    expect(classifyMessage(body).verdict).toBe('spam');
  });

  it('does not pass as a notice when its lure has an unusual link', () => {
    const notice =
      'Your order has shipped and is on its way. Track it in the app. Reply HELP for help.';

    expect(classifyMessage(`${notice} ${SCAM}`).verdict).toBe('spam');
  });

  it.each([
    ['refund', 'Mega sale! 50% off all plans with extra benefits: https://shop.example/a'],
    ['penalty', 'Mega sale! Pay half price and get a free warranty: https://shop.example/a'],
  ])('is not explained by %s: %j', (sign, body) => {
    expect(classifyMessage(body).reasons).not.toContain(sign);
  });

  it.each([
    ['codeRequest', 'hey can you send me the verification code you just got'],
    ['relativeInNeed', 'hi mum this is my new number x'],
    ['untraceablePayment', 'I need you to buy some gift cards for me today'],
    ['unusualLink', 'Your code is 123456, enter it at secure-bank-login.top'],
  ])('warns of %s in the harmless tone of %j', (sign, body) => {
    expect(classifyMessage(body).reasons).toContain(sign);
  });

  it.each([
    ['capitals', SCAM.toUpperCase()],
    ['zero-width spaces', [...SCAM].join('\u200b')],
    ['accents', SCAM.replace('account', 'àccóunt')],
    ['full-width letters', SCAM.replace('suspended', 'ｓｕｓｐｅｎｄｅｄ')],
    ['leading padding', ' \n'.repeat(50_000) + SCAM],
  ])('is classified alike with %s', (_, body) => {
    expect(classifyMessage(body)).toEqual(classifyMessage(SCAM));
  });
});

it('gives any text reasons exactly when its verdict is not ham', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.webUrl(),
    fc.constantFrom(
      '\ud800',
      'http://',
      '.com',
      '<URL>',
      '__proto__',
      'constructor',
      ' code 1234 ',
      '£',
      SCAM,
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const { verdict, reasons } = classifyMessage(fragments.join(''));

      expect(reasons.length > 0).toBe(verdict !== 'ham');
    }),
    { seed: 7, numRuns: 500 },
  );
});

it.each(['a', 'a.', '1', '1 ', 'not ', 'http://', '$1,'])(
  'classifies 100,000 repeats of %j',
  (unit) => {
    expect(() => classifyMessage(unit.repeat(100_000))).not.toThrow();
  },
);

it('has at most 300 KB of weights', () => {
  expect(statSync(require.resolve('../../../assets/models/spamModel.json')).size).toBeLessThan(
    300_000,
  );
});
