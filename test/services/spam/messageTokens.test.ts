import { tokenizeMessage } from '../../../src/services/spam/messageTokens';

it.each([
  ['Visit <URL> now', 'Visit https://a.example/b now'],
  ['Call <PHONE_NUMBER>', 'Call +1 (202) 555-0100'],
  ['Due on <DATE_TIME>', 'Due on 12/03/2027'],
  ['Pay <DATE_TIME>', 'Pay today'],
  ['Pay within <DATE_TIME>', 'Pay within 24 hours'],
  ['Meet at <#>', 'Meet at 10:30'],
  ['Hi <NAMED_ENTITY>!', 'Hi!'],
])('gives the redacted %j the words of %j', (redactedBody, body) => {
  expect(tokenizeMessage(redactedBody).words).toEqual(tokenizeMessage(body).words);
});
