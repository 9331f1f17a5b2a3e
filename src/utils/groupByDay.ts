import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { formatDayLabel } from './formatTime';

export interface DaySection<Item> {
  label: string;
  items: Item[];
}

/** Splits `items`, which are in time order, into one list section per local day. */
export function groupByDay<Item>(
  items: readonly Item[],
  getTimeMs: (item: Item) => number,
  nowMs: number,
): DaySection<Item>[] {
  const sections: (DaySection<Item> & { startMs: number; endMs: number })[] = [];
  for (const item of items) {
    const timeMs = getTimeMs(item);
    const section = sections.at(-1);
    if (section && section.startMs <= timeMs && timeMs <= section.endMs) {
      section.items.push(item);
    } else {
      sections.push({
        label: formatDayLabel(timeMs, nowMs),
        items: [item],
        startMs: startOfDay(timeMs).getTime(),
        endMs: endOfDay(timeMs).getTime(),
      });
    }
  }
  return sections;
}
