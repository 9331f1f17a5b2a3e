import ts from 'typescript';

import { findCaptures, type SourceFile, stripComments } from './sourceFiles';

export interface ModuleInterface {
  name: string;
  path: string;
  /** One description per function and event, in the same form for every language. */
  members: string[];
}

/** Captures `Async`, the name, and the closure's text up to its first brace. */
const NATIVE_FUNCTION_PATTERN =
  /\b(Async)?Function(?:<[^(]*>)?\(\s*"(\w+)",?\s*\)\s*(?:\.?Coroutine\s*)?\{(?=([^{}]*))/g;
/** Kotlin's `a: A, b: B ->`, or Swift's `(a: A, b: B)`. */
const PARAMETER_LIST_PATTERN = /^\s*\(?\s*\w+\s*:[^)]*?(?:->|\))/;

function describeFunction(name: string, isAsync: boolean, parameterCount: number): string {
  return `${isAsync ? 'async' : 'sync'} function ${name} with ${parameterCount} parameter(s)`;
}

function describeEvents(text: string): string[] {
  return findCaptures(text, /["'](\w+)["']/g).map((name) => `event ${name}`);
}

/** A `Promise` parameter is supplied by Expo, not by the caller. */
function countNativeParameters(closureText: string): number {
  const parameterList = PARAMETER_LIST_PATTERN.exec(closureText)?.[0] ?? '';
  return findCaptures(parameterList, /:\s*([^\s,)]+)/g).filter((type) => type !== 'Promise').length;
}

/** Reads an Expo module definition in Kotlin or Swift. Its names must be string literals. */
export function parseNativeModules({ path, text }: SourceFile): ModuleInterface[] {
  const code = stripComments(text);
  const functions = [...code.matchAll(NATIVE_FUNCTION_PATTERN)].map(
    ([, asyncPrefix, name = '', closureText = '']) =>
      describeFunction(name, asyncPrefix !== undefined, countNativeParameters(closureText)),
  );
  const events = findCaptures(code, /\bEvents\(([^)]*)\)/g).flatMap(describeEvents);
  return findCaptures(code, /\bName\("(\w+)"\)/g).map((name) => ({
    name,
    path,
    members: [...functions, ...events],
  }));
}

function describeBindingMember(member: ts.TypeElement): string[] {
  const name = member.name?.getText() ?? '';
  if (!ts.isMethodSignature(member)) {
    return [`property ${name}`];
  }
  if (name === 'addListener') {
    return describeEvents(member.parameters[0]?.getText() ?? '');
  }
  const isAsync = member.type?.getText().startsWith('Promise<') ?? false;
  return [describeFunction(name, isAsync, member.parameters.length)];
}

function describeBindingMembers(declaration: ts.InterfaceDeclaration): string[] {
  // The only base type of a binding is `NativeEventSource<'onFirst' | 'onSecond'>`.
  const baseTypeText = declaration.heritageClauses?.[0]?.getText() ?? '';
  return [...declaration.members.flatMap(describeBindingMember), ...describeEvents(baseTypeText)];
}

/** Reads the interface that each `requireNativeModule<Interface>('Name')` call names. */
export function parseBindings({ path, text }: SourceFile): ModuleInterface[] {
  const { statements } = ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true);
  const calls = [...text.matchAll(/requireNativeModule<(\w+)>\(\s*'(\w+)'/g)];
  return calls.map(([, interfaceName, name = '']) => ({
    name,
    path,
    members: statements
      .filter(ts.isInterfaceDeclaration)
      .filter((declaration) => declaration.name.text === interfaceName)
      .flatMap(describeBindingMembers),
  }));
}
