import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  tagName: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
}

/** With `preserveOrder`, a node holds its children under its tag name and its attributes under `:@`. */
type ParsedNode = Record<string, ParsedNode[]> & { ':@'?: Record<string, string> };

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

function convertNode({ ':@': attributes = {}, ...content }: ParsedNode): XmlElement[] {
  return Object.entries(content)
    .filter(([tagName]) => tagName !== '#text')
    .map(([tagName, nodes]) => ({ tagName, attributes, children: nodes.flatMap(convertNode) }));
}

/** Returns the document node. Throws when `text` is not well-formed. */
export function parseXml(text: string): XmlElement {
  const nodes = parser.parse(text, true) as ParsedNode[];
  return { tagName: '#document', attributes: {}, children: nodes.flatMap(convertNode) };
}

/** Returns the descendants of `parent` that have one of `tagNames`. */
export function findElements(parent: XmlElement, ...tagNames: string[]): XmlElement[] {
  return parent.children.flatMap((child) =>
    tagNames.includes(child.tagName) ? [child] : findElements(child, ...tagNames),
  );
}

export function getAndroidName(element: XmlElement): string {
  return element.attributes['android:name'] ?? '';
}
