import { parseLesson } from '../../../scripts/courses/parseLesson';

const QUESTION = `
## What now?

> Bank: Pay here: bank.example

- [ ] Pay
  - It is a scam.
- [x] Call
  - The bank knows.
- [ ] Reply
  - They will lie.
`;
const LESSON = `# Title\n\nIntroduction.\n\n## Section\n\nText.\n\n---\n${QUESTION.repeat(5)}`;

describe('parseLesson', () => {
  it('separates the body from the title', () => {
    expect(parseLesson(LESSON)).toMatchObject({
      title: 'Title',
      body: 'Introduction.\n\n## Section\n\nText.',
    });
  });

  it('parses a question', () => {
    expect(parseLesson(LESSON).quiz[0]).toEqual({
      question: 'What now?',
      message: { sender: 'Bank', text: 'Pay here: bank.example' },
      options: [
        { text: 'Pay', explanation: 'It is a scam.' },
        { text: 'Call', explanation: 'The bank knows.' },
        { text: 'Reply', explanation: 'They will lie.' },
      ],
      answerIndex: 1,
    });
  });

  it.each([
    ['CRLF line endings', LESSON.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${LESSON}`],
  ])('accepts %s', (_description, markdown) => {
    expect(parseLesson(markdown)).toEqual(parseLesson(LESSON));
  });

  it.each([
    ['a missing title', '# Title', '', 'expected "# title"'],
    ['a link in the body', 'Text.', '[Text](https://a.example)', 'unsupported markdown'],
    ['a missing question', QUESTION, '', 'has 4 questions'],
    ['a missing option', '- [ ] Pay\n  - It is a scam.\n', '', 'has 2 options'],
    ['a missing explanation', '  - It is a scam.\n', '', 'one nested explanation'],
    ['no correct option', '[x]', '[ ]', 'has 0 correct options'],
    ['two correct options', '[ ]', '[x]', 'has 2 correct options'],
    ['a message without a sender', 'Bank: Pay here: ', '', '"> sender: text"'],
  ])('rejects %s', (_description, searchText, replacement, expectedMessage) => {
    expect(() => parseLesson(LESSON.replace(searchText, replacement))).toThrow(expectedMessage);
  });
});
