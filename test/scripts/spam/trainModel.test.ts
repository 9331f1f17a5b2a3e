import { readModelLabelledMessages } from '../../../scripts/spam/labelledMessages';
import { trainModel } from '../../../scripts/spam/trainModel';
import { classifyWithModel } from '../../../src/services/spam/messageClassifier';

function createMessages(text, isSpam) {
  return Array.from({ length: 20 }, () => ({ setName: 'test', text, isSpam, isNotice: false }));
}

function trainWeights(messages) {
  return Object.values(trainModel(messages)).map(({ weights }) =>
    Buffer.from(weights).toString('base64'),
  );
}

const HAM = createMessages('apples and pears are ripe', false);

it('gives the same weights for the same messages', () => {
  const messages = readModelLabelledMessages().slice(0, 60);

  expect(trainWeights(messages)).toEqual(trainWeights(messages));
});

it.each([
  ['purple zebras dance tonight', 'spam'],
  ['apples and pears are ripe', 'ham'],
])('learns that %j is %s', (body, expectedVerdict) => {
  const model = trainModel([
    ...readModelLabelledMessages(),
    ...HAM,
    ...createMessages('purple zebras dance tonight', true),
  ]);

  expect(classifyWithModel(model, body).verdict).toBe(expectedVerdict);
});

it('gives the same weights whatever the numbers and addresses are', () => {
  const first = createMessages('Call 202 555 0100 with ref 4412 or see https://one.example', true);
  const second = createMessages('Call 303 555 0199 with ref 9071 or see https://two.example', true);

  expect(trainWeights([...HAM, ...first])).toEqual(trainWeights([...HAM, ...second]));
});
