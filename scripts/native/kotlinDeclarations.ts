import { findCaptures, getDifference, type SourceFile, stripComments } from './sourceFiles';

export const MODULE_NAMESPACE = 'expo.modules.lapwing';

/** An unindented declaration, with optional modifiers, type parameters and receiver type. */
const TOP_LEVEL_DECLARATION_PATTERN =
  /^(?:\w+ )*(?:class|interface|object|fun|val|var|typealias) (?:<[^>]*> )?(?:[\w<>?]+\.)?(\w+)/gm;
/** Android and Expo instantiate only concrete classes without constructor parameters. */
const SUBCLASS_PATTERN = /^(?:internal |open )?class (\w+)\s*:\s*([\w.]+)\(/gm;

export interface KotlinSubclass {
  qualifiedName: string;
  superclassName: string;
}

function getPackageName(text: string): string {
  return /^package ([\w.]+)/m.exec(text)?.[1] ?? '';
}

export function parseSubclasses({ text }: SourceFile): KotlinSubclass[] {
  return [...stripComments(text).matchAll(SUBCLASS_PATTERN)].map(
    ([, name, superclassName = '']) => ({
      qualifiedName: `${getPackageName(text)}.${name}`,
      superclassName,
    }),
  );
}

/** Reports each import from the module's own namespace that no Kotlin file declares. */
export function findImportProblems(kotlinFiles: SourceFile[]): string[] {
  const declaredNames = kotlinFiles.flatMap(({ text }) =>
    findCaptures(text, TOP_LEVEL_DECLARATION_PATTERN).map(
      (name) => `${getPackageName(text)}.${name}`,
    ),
  );
  const knownNames = [...declaredNames, `${MODULE_NAMESPACE}.R`];
  return kotlinFiles.flatMap(({ path, text }) =>
    findCaptures(text, /^import ([\w.]+)/gm)
      .filter((name) => name.startsWith(`${MODULE_NAMESPACE}.`))
      .filter((name) => !knownNames.some((knownName) => `${name}.`.startsWith(`${knownName}.`)))
      .map((name) => `${path}: import ${name} is not declared`),
  );
}

export function findModuleRegistrationProblems(
  subclasses: KotlinSubclass[],
  registeredNames: string[],
): string[] {
  const moduleNames = subclasses
    .filter(({ superclassName }) => superclassName === 'Module')
    .map(({ qualifiedName }) => qualifiedName);
  return [
    ...getDifference(moduleNames, registeredNames).map(
      (name) => `Module ${name} is missing from expo-module.config.json`,
    ),
    ...getDifference(registeredNames, moduleNames).map(
      (name) => `Module ${name} in expo-module.config.json has no Kotlin class`,
    ),
  ];
}
