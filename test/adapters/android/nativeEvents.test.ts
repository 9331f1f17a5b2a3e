import { silenceLoggedFailures, throwError } from './fakeBindings';
import { shareNativeSource, shareNativeState } from '../../../src/adapters/android/nativeEvents';
import { createEmitter } from '../../../src/utils/emitter';

function createSource() {
  return { ...createEmitter(), start: jest.fn(), stop: jest.fn() };
}

silenceLoggedFailures();

describe('shareNativeSource', () => {
  it('keeps the source running while a subscriber remains', () => {
    const source = createSource();
    const subscribe = shareNativeSource(source);
    const unsubscribe = subscribe(jest.fn());
    subscribe(jest.fn());

    unsubscribe();

    expect(source.stop).not.toHaveBeenCalled();
  });

  it('does not throw when the source fails to start', () => {
    const subscribe = shareNativeSource({ ...createSource(), start: throwError });

    expect(() => subscribe(jest.fn())).not.toThrow();
  });

  it('delivers to the handler after one that throws', () => {
    const source = createSource();
    const subscribe = shareNativeSource(source);
    const handler = jest.fn();
    subscribe(throwError);
    subscribe(handler);

    source.emit('payload');

    expect(handler).toHaveBeenCalledWith('payload');
  });
});

describe('shareNativeState', () => {
  function setUpReportedState() {
    const source = createSource();
    const subscribe = shareNativeState(source);
    const unsubscribe = subscribe(jest.fn());
    source.emit(false);
    return { subscribe, unsubscribe, handler: jest.fn() };
  }

  it('gives a later subscriber the last state', () => {
    const { subscribe, handler } = setUpReportedState();

    subscribe(handler);

    expect(handler.mock.calls).toEqual([[false]]);
  });

  it('does not replay a state from before the source stopped', () => {
    const { subscribe, unsubscribe, handler } = setUpReportedState();
    unsubscribe();

    subscribe(handler);

    expect(handler).not.toHaveBeenCalled();
  });
});
