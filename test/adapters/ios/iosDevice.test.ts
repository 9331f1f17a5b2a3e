import { readFileSync } from 'node:fs';
import { join } from 'node:path';

function findNames(path, pattern) {
  const source = readFileSync(join(__dirname, '../../../modules/lapwing', path), 'utf8');
  return [...source.matchAll(pattern)].map(([, name]) => name).sort();
}

it.each([
  ['module name', /\bName\("(\w+)"/g, /requireNativeModule<\w+>\('(\w+)'/g],
  ['events', /\bEvents\("(\w+)"/g, /eventName: '(\w+)'/g],
  ['synchronous functions', /\bFunction\("(\w+)"/g, /^ {2}(\w+)\(.*\): (?!Promise)/gm],
  ['asynchronous functions', /\bAsyncFunction\("(\w+)"/g, /^ {2}(\w+)\(.*\): Promise/gm],
])('declares the %s of the Swift module', (_, swiftPattern, bindingPattern) => {
  const swiftNames = findNames('ios/LapwingDeviceModule.swift', swiftPattern);

  expect(swiftNames).not.toEqual([]);
  expect(findNames('src/iosDevice.ts', bindingPattern)).toEqual(swiftNames);
});
