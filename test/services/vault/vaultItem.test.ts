import { filterItems, getItemKind } from '../../../src/services/vault/vaultItem';

describe('filterItems', () => {
  const items = [
    { name: 'Cafe\u0301 01.jpg', kind: 'photo' },
    { name: 'Café tour.mp4', kind: 'video' },
    { name: 'Lease (signed).pdf', kind: 'document' },
  ];

  it.each([
    ['all', '', [0, 1, 2]],
    ['video', '', [1]],
    ['all', 'CAFE', [0, 1]],
    ['photo', 'café', [0]],
    ['all', ' tour  café ', [1]],
    ['all', '(signed', [2]],
    ['all', '.*', []],
  ])('matches kind %s with query %j', (kind, query, expectedIndexes) => {
    expect(filterItems(items, kind, query)).toEqual(expectedIndexes.map((index) => items[index]));
  });
});

describe('getItemKind', () => {
  it.each([
    ['image/heic', 'photo'],
    ['video/quicktime', 'video'],
    ['image/svg+xml', 'document'],
    ['audio/mpeg', 'document'],
  ])('classifies %s as a %s', (mimeType, expectedKind) => {
    expect(getItemKind(mimeType)).toBe(expectedKind);
  });
});
