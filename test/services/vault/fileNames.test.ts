import fc from 'fast-check';

import { findUniqueName, sanitizeFileName } from '../../../src/services/vault/fileNames';
import { validateFileName } from '../../fakes/fakeExternalFiles';

describe('sanitizeFileName', () => {
  it.each([
    ['Café 01.jpg', 'Café 01.jpg'],
    ['👨‍👩‍👧 छुट्टी #1 100%.mp4', '👨‍👩‍👧 छुट्टी #1 100%.mp4'],
    ['archive.tar.gz', 'archive.tar.gz'],
    ['Tax 2025/26.pdf', 'Tax 2025_26.pdf'],
    ['../secret', '_._secret'],
    ['..', '__'],
    ['.hidden.jpg', '_hidden.jpg'],
    ['line\nbreak.txt', 'line_break.txt'],
    ['half \ud83d.txt', 'half _.txt'],
    ['  ', 'file'],
  ])('turns %j into %j', (name, expectedName) => {
    expect(sanitizeFileName(name)).toBe(expectedName);
  });

  it('keeps the extension of a long name', () => {
    expect(sanitizeFileName(`${'🐦'.repeat(300)}.jpeg`)).toBe(`${'🐦'.repeat(53)}.jpeg`);
  });

  it('returns a valid name for any text', () => {
    const names = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
      fc.string({ unit: fc.constantFrom('.', '/', ' ', 'a') }),
    );
    fc.assert(
      fc.property(names, (name) => {
        expect(() => validateFileName(sanitizeFileName(name))).not.toThrow();
      }),
      { seed: 4 },
    );
  });
});

describe('findUniqueName', () => {
  it.each([
    ['a.jpg', ['b.jpg'], 'a.jpg'],
    ['a.jpg', ['A.JPG'], 'a (2).jpg'],
    ['a.jpg', ['a.jpg', 'a (2).jpg'], 'a (3).jpg'],
    ['Café', ['Cafe\u0301'], 'Café (2)'],
  ])('places %j beside %j as %j', (name, existingNames, expectedName) => {
    expect(findUniqueName(name, existingNames)).toBe(expectedName);
  });
});
