import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readLessons } from './readLessons';
import { LESSON_IDS } from '../../src/services/courses/catalog';
import { LESSON_LANGUAGES } from '../../src/services/courses/lesson';
import { runCommand } from '../measurement/scriptRunner';
import { OUTPUT_DIRECTORY } from '../signatures/paths';

runCommand(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const language of LESSON_LANGUAGES) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `lessons.${language}.json`);
    await writeFile(outputPath, JSON.stringify(readLessons(language)));
  }
  console.log(`Built ${LESSON_IDS.length} lessons in each of: ${LESSON_LANGUAGES.join(', ')}`);
});
