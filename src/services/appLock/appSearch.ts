import { normalizeSearchText } from '../../utils/normalizeSearchText';

/** Returns a function that finds the apps whose label contains each word of a query. */
export function createAppSearch<App extends { label: string }>(
  apps: readonly App[],
): (query: string) => App[] {
  const entries = apps.map((app) => ({ app, normalizedLabel: normalizeSearchText(app.label) }));
  return (query) => {
    let matches = entries;
    for (const word of query.split(/\s+/).map(normalizeSearchText)) {
      matches = matches.filter(({ normalizedLabel }) => normalizedLabel.includes(word));
    }
    return matches.map(({ app }) => app);
  };
}
