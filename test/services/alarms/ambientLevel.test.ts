import fc from 'fast-check';

import { createAmbientLevel } from '../../../src/services/alarms/ambientLevel';

it('returns the median of the last 200 frames', () => {
  const levelsArbitrary = fc.array(fc.integer({ min: 0, max: 100 }), {
    minLength: 1,
    maxLength: 600,
    size: 'max',
  });

  fc.assert(
    fc.property(levelsArbitrary, (levelsDb) => {
      const ambientLevel = createAmbientLevel();
      const sortedDb = levelsDb.slice(-200).sort((left, right) => left - right);

      const mediansDb = levelsDb.map((levelDb) => ambientLevel.addFrame(levelDb));

      expect(mediansDb.at(-1)).toBe(sortedDb[Math.floor((sortedDb.length - 1) / 2)]);
    }),
    { seed: 1 },
  );
});
