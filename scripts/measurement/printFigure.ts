export type Target = { atLeast: number } | { atMost: number };

const LABEL_WIDTH = 60;
const COLUMN_WIDTH = 12;

export function formatQuantity(value: number, unit: string): string {
  const rounded = Math.abs(value) >= 100 ? Math.round(value) : Number(value.toPrecision(3));
  return `${rounded} ${unit}`.trim();
}

function formatVerdict(value: number, unit: string, target: Target): string {
  const [bound, isMet] =
    'atLeast' in target
      ? [`>= ${formatQuantity(target.atLeast, unit)}`, value >= target.atLeast]
      : [`<= ${formatQuantity(target.atMost, unit)}`, value <= target.atMost];
  return `  (target ${bound}: ${isMet ? 'met' : 'MISSED'})`;
}

/** Prints one figure beside its target. Runs on Node and on Hermes. */
export function printFigure(label: string, value: number, unit: string, target?: Target): void {
  const verdict = target ? formatVerdict(value, unit, target) : '';
  console.log(`  ${label.padEnd(LABEL_WIDTH)} ${formatQuantity(value, unit)}${verdict}`);
}

/** Prints `count` as a percentage of `totalCount`; `target` is in percent. */
export function printRate(label: string, count: number, totalCount: number, target?: Target): void {
  printFigure(`${label} (${count} of ${totalCount})`, (100 * count) / totalCount, '%', target);
}

export function printColumns(label: string, cells: string[]): void {
  const columns = cells.map((cell) => cell.padStart(COLUMN_WIDTH));
  console.log(`  ${label.padEnd(LABEL_WIDTH)}${columns.join('')}`);
}
