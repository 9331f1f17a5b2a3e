import {
  findBindingProblems,
  findQueuedEventProblems,
} from '../../../scripts/native/checkBindings';

function compareModule(nativeDefinition, bindingDeclaration) {
  const bindingText = `interface Binding ${bindingDeclaration}
    const getBinding = () => requireNativeModule<Binding>('Sms');`;
  return findBindingProblems(
    [{ path: 'Sms.kt', text: `Name("Sms")\n${nativeDefinition}` }],
    [{ path: 'sms.ts', text: bindingText }],
  );
}

it.each([
  ['Function("list") { items.map { item: Item -> item.id } }', '{ list(): unknown }'],
  ['Function("send") { to: String, extras: Map<String, Any?> -> }', '{ send(to, extras): void }'],
  ['Function("send") {\n to: String,\n body: String,\n ->\n }', '{ send(to, body): void }'],
  ['AsyncFunction<List<String>>("list") { load() }', '{ list(): Promise<unknown> }'],
  ['AsyncFunction("send") Coroutine { to: String -> }', '{ send(to): Promise<void> }'],
  ['AsyncFunction("send") { to: String, promise: Promise -> }', '{ send(to): Promise<void> }'],
  [
    'AsyncFunction("send") { (to: [String], body: String) in }',
    '{ send(to, body): Promise<void> }',
  ],
  ['Function("getId") { () throws -> String in load(key: id) }', '{ getId(): string }'],
  ['Events("onSent", "onFailed")', "extends NativeEventSource<'onSent' | 'onFailed'> {}"],
  ['Events("onSent")', "{ addListener(eventName: 'onSent', listener): Subscription }"],
  ['// Function("send") { }', '{}'],
])('matches %j with %j', (nativeDefinition, bindingDeclaration) => {
  expect(compareModule(nativeDefinition, bindingDeclaration)).toEqual([]);
});

it.each([
  ['name', '{ post(to): void }'],
  ['kind', '{ send(to): Promise<void> }'],
  ['parameter count', '{ send(): void }'],
])('reports a function whose %s differs', (_difference, bindingDeclaration) => {
  expect(compareModule('Function("send") { to: String -> }', bindingDeclaration)).toContain(
    'Sms.kt: sync function send with 1 parameter(s) is missing from sms.ts',
  );
});

it('reports an event that only the binding declares', () => {
  expect(compareModule('', "extends NativeEventSource<'onSent'> {}")).toEqual([
    'sms.ts: event onSent is missing from Sms.kt',
  ]);
});

it('reports a module without a binding', () => {
  expect(findBindingProblems([{ path: 'Sms.kt', text: 'Name("Sms")' }], [])).toEqual([
    'Sms.kt: module Sms needs both a native definition and a binding',
  ]);
});

it('reports a queued event type that Kotlin spells differently', () => {
  const problems = findQueuedEventProblems(
    [{ path: 'Sms.kt', text: 'enqueueEvent(context, "smsReceived")' }],
    [{ path: 'sms.ts', text: "subscribeToQueuedEvent('sms', schema, handler)" }],
  );

  expect(problems).toEqual(['sms.ts: no Kotlin file names the queued event type sms']);
});
