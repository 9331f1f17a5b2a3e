import { findBundleProblems } from '../../../scripts/native/checkBundles';

it.each(['/dev/demoData.ts', '/test/fakes/fakeClock.ts'])('reports %s in a bundle', (path) => {
  expect(findBundleProblems('ios', ['/index.ts', path])).toEqual([
    `The ios bundle contains ${path}`,
  ]);
});

it("accepts a library's own dev directory", () => {
  expect(findBundleProblems('ios', ['/index.ts', '/node_modules/library/dev/index.js'])).toEqual(
    [],
  );
});

it('reports a source map without the entry file', () => {
  expect(findBundleProblems('ios', [])).toEqual(['The ios source map does not list /index.ts']);
});
