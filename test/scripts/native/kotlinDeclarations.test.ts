import {
  findImportProblems,
  findModuleRegistrationProblems,
} from '../../../scripts/native/kotlinDeclarations';

function findProblemsImporting(name, declarationText) {
  return findImportProblems([
    { path: 'Common.kt', text: `package expo.modules.lapwing.common\n${declarationText}` },
    { path: 'Sms.kt', text: `import expo.modules.lapwing.common.${name}` },
  ]);
}

it.each([
  ['LOG_TAG', 'const val LOG_TAG = "Lapwing"'],
  ['openPage', 'fun Module.openPage(intent: Intent) {}'],
  ['runLogged', 'inline fun <T> runLogged(action: () -> T) {}'],
  ['Queue.takeEvents', 'object Queue {}'],
])('resolves the import of %s', (name, declarationText) => {
  expect(findProblemsImporting(name, declarationText)).toEqual([]);
});

it('reports an import that nothing declares', () => {
  expect(findProblemsImporting('QueueModule', 'object Queue {}')).toEqual([
    'Sms.kt: import expo.modules.lapwing.common.QueueModule is not declared',
  ]);
});

it('reports a Module class that is not registered', () => {
  const subclasses = [{ qualifiedName: 'sms.SmsModule', superclassName: 'Module' }];

  expect(findModuleRegistrationProblems(subclasses, [])).toEqual([
    'Module sms.SmsModule is missing from expo-module.config.json',
  ]);
});

it('reports a registered module without a class', () => {
  expect(findModuleRegistrationProblems([], ['sms.SmsModule'])).toEqual([
    'Module sms.SmsModule in expo-module.config.json has no Kotlin class',
  ]);
});
