import type { Lesson, QuizMessage, QuizQuestion } from '../../src/services/courses/lesson';

const QUESTION_COUNT = 5;
const OPTION_COUNT = 3;

const LESSON_PATTERN = /^# (?<title>[^\n]+)\n+(?<body>.+?)\n+---\n+(?<quiz>## .+)$/s;
const MESSAGE_PATTERN = /^> (?<sender>[^:\n]+): (?<text>.+)$/;
const OPTION_PATTERN = /^- \[(?<mark>[ x])\] (?<text>.+)\n +- (?<explanation>.+)$/;
/** Links, images, code, tables, HTML and headings other than level 2: `LessonBody` styles none. */
const UNSUPPORTED_MARKDOWN_PATTERN = /\]\(|[`|<]|^#(?!# )/m;

function parseMessage(block: string): QuizMessage {
  const { sender, text } = MESSAGE_PATTERN.exec(block)?.groups ?? {};
  if (!sender || !text) {
    throw new SyntaxError(`message "${block}" does not match "> sender: text"`);
  }
  return { sender, text };
}

function parseOption(block: string): { text: string; explanation: string; isCorrect: boolean } {
  const { mark, text, explanation } = OPTION_PATTERN.exec(block)?.groups ?? {};
  if (!text || !explanation) {
    throw new SyntaxError(`option "${block}" is not a task item with one nested explanation`);
  }
  return { text, explanation, isCorrect: mark === 'x' };
}

function parseQuestion(section: string): QuizQuestion {
  const [question = '', ...blocks] = section.split(/^(?=[>-] )/m).map((block) => block.trim());
  const message = blocks[0]?.startsWith('>') ? parseMessage(blocks[0]) : null;
  const options = blocks.slice(message ? 1 : 0).map(parseOption);
  if (options.length !== OPTION_COUNT) {
    throw new RangeError(
      `question "${question}" has ${options.length} options, expected ${OPTION_COUNT}`,
    );
  }
  const correctCount = options.filter(({ isCorrect }) => isCorrect).length;
  if (correctCount !== 1) {
    throw new RangeError(`question "${question}" has ${correctCount} correct options, expected 1`);
  }
  return {
    question,
    message,
    options: options.map(({ text, explanation }) => ({ text, explanation })),
    answerIndex: options.findIndex(({ isCorrect }) => isCorrect),
  };
}

/** Parses the format that docs/features/courses.md describes. Throws when `markdown` violates it. */
export function parseLesson(markdown: string): Lesson {
  const { title, body, quiz } =
    LESSON_PATTERN.exec(markdown.replaceAll('\r\n', '\n').trim())?.groups ?? {};
  if (!title || !body || !quiz) {
    throw new SyntaxError('expected "# title", a body, "---" and "## question" sections');
  }
  const unsupportedMatch = UNSUPPORTED_MARKDOWN_PATTERN.exec(body);
  if (unsupportedMatch) {
    throw new SyntaxError(`body contains unsupported markdown "${unsupportedMatch[0]}"`);
  }
  const questions = quiz.split(/^## /m).slice(1).map(parseQuestion);
  if (questions.length !== QUESTION_COUNT) {
    throw new RangeError(`quiz has ${questions.length} questions, expected ${QUESTION_COUNT}`);
  }
  return { title, body, quiz: questions };
}
