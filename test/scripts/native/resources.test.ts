import { findResourceProblems, findTranslationProblems } from '../../../scripts/native/resources';

it.each([
  ['Sms.kt', 'getString(R.string.title)'],
  ['Sms.kt', 'findViewById(android.R.id.content)'],
  ['admin.xml', '<admin label="@string/title" theme="@android:style/Theme" />'],
])('accepts %s with %s', (path, text) => {
  expect(findResourceProblems([{ path, text }], ['string/title'])).toEqual([]);
});

it.each([
  ['Sms.kt', 'getString(R.string.body)'],
  ['admin.xml', '<admin label="@string/body" />'],
])('reports the missing resource in %s', (path, text) => {
  expect(findResourceProblems([{ path, text }], ['string/title'])).toEqual([
    `${path}: resource string/body does not exist`,
  ]);
});

it('reports only the strings that have no Hindi translation', () => {
  const createFile = (name) => ({ path: 'strings.xml', text: `<string name="${name}" />` });

  expect(findTranslationProblems(['title', 'body'].map(createFile), [createFile('title')])).toEqual(
    ['String body is missing from values-hi'],
  );
});
