import type { Tracker } from '../../ports/signatures';

interface TrackerPattern {
  name: string;
  pattern: string;
}

/** Returns the first two segments, such as `com.example`. */
function getNamespace(className: string): string {
  const endIndex = className.indexOf('.', className.indexOf('.') + 1);
  return endIndex === -1 ? className : className.slice(0, endIndex);
}

/** Returns a function that lists the names of the trackers among `classNames`, sorted. */
export function createTrackerMatcher(trackers: Tracker[]): (classNames: string[]) => string[] {
  const infixes: TrackerPattern[] = [];
  const prefixesByNamespace = new Map<string, TrackerPattern[]>();
  for (const { name, classPatterns } of trackers) {
    for (const pattern of classPatterns) {
      if (pattern.startsWith('.')) {
        infixes.push({ name, pattern });
      } else {
        const namespace = getNamespace(pattern);
        const prefixes = prefixesByNamespace.get(namespace) ?? [];
        prefixesByNamespace.set(namespace, [...prefixes, { name, pattern }]);
      }
    }
  }

  return (classNames) => {
    const joinedNames = classNames.join('\n');
    const matches = infixes.filter(({ pattern }) => joinedNames.includes(pattern));
    for (const className of classNames) {
      const prefixes = prefixesByNamespace.get(getNamespace(className));
      if (prefixes) {
        matches.push(...prefixes.filter(({ pattern }) => className.startsWith(pattern)));
      }
    }
    return [...new Set(matches.map(({ name }) => name))].sort();
  };
}
