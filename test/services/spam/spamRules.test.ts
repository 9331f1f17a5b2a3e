import {
  findMatchingRule,
  insertRule,
  MAX_RULE_COUNT,
  MAX_RULE_LENGTH,
} from '../../../src/services/spam/spamRules';

function createRule(kind, value, channel = 'both') {
  return { id: `${kind}:${value}`, kind, value, channel };
}

function findRule(rules, fields) {
  return findMatchingRule(
    rules,
    { channel: 'sms', sender: 'SHOP', body: 'Hello', app: null, ...fields },
    'US',
  );
}

describe('findMatchingRule', () => {
  it.each([
    ['casino', 'Best CASINO in town', true],
    ['free  gift', 'A free\ngift', true],
    ['casino', 'ca\u200bsino', true],
    ["don't miss", 'Don’t miss it', true],
    ['straße', 'HAUPTSTRASSE 1', true],
    ['लॉटरी', 'आपकी लॉटरी लगी', true],
    ['$5 (off', 'Get $5 (off today)', true],
    ['.*', 'Anything', false],
    ['w.n', 'You win', false],
  ])('compares the keyword %j with %j: %s', (keyword, body, isMatch) => {
    expect(findRule([createRule('keyword', keyword)], { body }) !== undefined).toBe(isMatch);
  });

  it.each([
    ['(202) 555-0166', '+12025550166', true],
    ['pizzago', 'PIZZAGO', true],
    ['242-733', '242733', true],
    ['VM-PIZZAS', 'AD-PIZZAS-P', true],
    ['5550166', '+12025550166', false],
    ['+442025550166', '+12025550166', false],
    ['pizza', 'PIZZAGO', false],
  ])('compares the sender %j with %j: %s', (value, sender, isMatch) => {
    expect(findRule([createRule('sender', value)], { sender }) !== undefined).toBe(isMatch);
  });

  it('ignores a rule of the other channel', () => {
    expect(findRule([createRule('keyword', 'hello', 'notification')], {})).toBeUndefined();
  });

  it('prefers an allowed sender to a keyword', () => {
    const rules = [createRule('keyword', 'hello'), createRule('allowedSender', 'shop')];

    expect(findRule(rules, {}).kind).toBe('allowedSender');
  });
});

describe('insertRule', () => {
  it.each([
    ['', 'blank'],
    [' \n\u200b', 'blank'],
    ['x'.repeat(MAX_RULE_LENGTH + 1), 'tooLong'],
    ['CASINO', 'duplicate'],
  ])('refuses %j as %s', (value, refusal) => {
    expect(insertRule([createRule('keyword', 'casino')], createRule('keyword', value), 'US')).toBe(
      refusal,
    );
  });

  it('refuses a rule past MAX_RULE_COUNT', () => {
    const rules = Array.from({ length: MAX_RULE_COUNT }, (_, index) =>
      createRule('keyword', `word${index}`),
    );

    expect(insertRule(rules, createRule('keyword', 'casino'), 'US')).toBe('full');
  });

  it('replaces an allowed sender when that sender is blocked', () => {
    const blockRule = createRule('sender', '202 555 0166');

    expect(insertRule([createRule('allowedSender', '+12025550166')], blockRule, 'US')).toEqual([
      blockRule,
    ]);
  });

  it('keeps the opposite rule for the channel that the new rule omits', () => {
    const allowRule = createRule('allowedSender', 'SHOP', 'sms');

    expect(insertRule([createRule('sender', 'SHOP')], allowRule, 'US')).toEqual([
      allowRule,
      createRule('sender', 'SHOP', 'notification'),
    ]);
  });
});
