import type { Signature, SignatureList } from '../../ports/signatures';

/** `hostAndPath` has no scheme, user info, query or fragment: `example.com/a/b.html`. */
export type FindUrlPattern = (hostAndPath: string) => Signature | null;

function containsInOrder(text: string, fragments: string[]): boolean {
  let offset = 0;
  for (const fragment of fragments) {
    const index = text.indexOf(fragment, offset);
    if (index === -1) {
      return false;
    }
    offset = index + fragment.length;
  }
  return true;
}

/**
 * A pattern is literal text in which `*` stands for any characters. It matches anywhere and ignores
 * case. Patterns are not regular expressions, so that a list cannot cause backtracking.
 */
export function createUrlPatternMatcher(list: SignatureList): FindUrlPattern {
  const patterns = list.signatures
    .filter(({ kind }) => kind === 'urlPattern')
    .map((signature) => ({ signature, fragments: signature.value.toLowerCase().split('*') }));
  return (hostAndPath) => {
    const text = hostAndPath.toLowerCase();
    return patterns.find(({ fragments }) => containsInOrder(text, fragments))?.signature ?? null;
  };
}
