import { foldText, getStem, tokenizeMessage, type TokenizedMessage } from './messageTokens';
import { TOPIC_TERMS, type Topic } from './topicTerms';

export interface ParsedMessage extends TokenizedMessage {
  topics: Set<Topic>;
}

let topicsByTerm: Map<string, Topic[]> | undefined;

function indexTopicTerms(): Map<string, Topic[]> {
  const index = new Map<string, Topic[]>();
  for (const [topic, terms] of Object.entries(TOPIC_TERMS)) {
    for (const term of foldText(terms).split(/\s+/)) {
      const key = term.split('+').map(getStem).join('+');
      index.set(key, [...(index.get(key) ?? []), topic as Topic]);
    }
  }
  return index;
}

function findTopics(words: string[]): Set<Topic> {
  topicsByTerm ??= indexTopicTerms();
  const topics = new Set<Topic>();
  const addTopic = (topic: Topic): unknown => topics.add(topic);
  let previousStem = '';
  for (const stem of words.map(getStem)) {
    topicsByTerm.get(stem)?.forEach(addTopic);
    topicsByTerm.get(`${previousStem}+${stem}`)?.forEach(addTopic);
    previousStem = stem;
  }
  return topics;
}

export function parseMessage(body: string): ParsedMessage {
  const tokens = tokenizeMessage(body);
  return { ...tokens, topics: findTopics(tokens.words) };
}

/** Returns whether `message` gives an unknown link, a phone number or a short code to respond to. */
export function hasContactAddress({ topics }: ParsedMessage): boolean {
  return topics.has('link') || topics.has('phone') || topics.has('shortCode');
}
