import { type ModuleInterface, parseBindings, parseNativeModules } from './moduleInterfaces';
import {
  findCaptures,
  getDifference,
  MODULE_DIRECTORY,
  MODULE_SOURCE_DIRECTORY,
  readSourceFiles,
  type SourceFile,
} from './sourceFiles';

function findUnmatchedMembers(
  modules: ModuleInterface[],
  counterparts: ModuleInterface[],
): string[] {
  return modules.flatMap(({ name, path, members }) => {
    const counterpart = counterparts.find((candidate) => candidate.name === name);
    if (counterpart === undefined) {
      return [`${path}: module ${name} needs both a native definition and a binding`];
    }
    return getDifference(members, counterpart.members).map(
      (member) => `${path}: ${member} is missing from ${counterpart.path}`,
    );
  });
}

export function findBindingProblems(
  nativeFiles: SourceFile[],
  bindingFiles: SourceFile[],
): string[] {
  const nativeModules = nativeFiles.flatMap(parseNativeModules);
  const bindings = bindingFiles.flatMap(parseBindings);
  return [
    ...findUnmatchedMembers(nativeModules, bindings),
    ...findUnmatchedMembers(bindings, nativeModules),
  ];
}

export function findQueuedEventProblems(
  kotlinFiles: SourceFile[],
  adapterFiles: SourceFile[],
): string[] {
  return adapterFiles.flatMap(({ path, text }) =>
    findCaptures(text, /subscribeToQueuedEvent\(\s*'([^']+)'/g)
      .filter((type) => !kotlinFiles.some((file) => file.text.includes(`"${type}"`)))
      .map((type) => `${path}: no Kotlin file names the queued event type ${type}`),
  );
}

export function checkBindings(): string[] {
  const kotlinFiles = readSourceFiles(MODULE_SOURCE_DIRECTORY, '.kt');
  const swiftFiles = readSourceFiles(`${MODULE_DIRECTORY}/ios`, '.swift');
  const bindingFiles = readSourceFiles(`${MODULE_DIRECTORY}/src`, '.ts');
  return [
    ...findBindingProblems([...kotlinFiles, ...swiftFiles], bindingFiles),
    ...findQueuedEventProblems(kotlinFiles, readSourceFiles('src/adapters/android', '.ts')),
  ];
}
