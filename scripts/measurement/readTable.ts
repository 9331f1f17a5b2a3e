import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

/** Reads a CSV file, or an unquoted TSV file, that has a header row. */
export function readTable<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const dialect = filePath.endsWith('.tsv') ? { delimiter: '\t', quote: false } : {};
  const rows = parse(readFileSync(filePath), {
    ...dialect,
    bom: true,
    columns: true,
    skip_empty_lines: true,
  });
  return rows.map((row) => rowSchema.parse(row));
}
