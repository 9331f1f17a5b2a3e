import type { Ports } from '../../src/ports';

export interface FakeProcess {
  ports: Ports;
  /** Cancels the process's subscriptions and tasks. Its later port calls never complete. */
  endProcess(): void;
}

/** Gives one run of the app its own view of `devicePorts`, so that the run can be cut off. */
export function createFakeProcess(devicePorts: Ports): FakeProcess {
  const cancellations = new Set<() => void>();
  let hasEnded = false;

  function callPort(port: object, method: (...args: unknown[]) => unknown, args: unknown[]) {
    if (hasEnded) {
      return new Promise(() => {});
    }
    const result = method.apply(port, args);
    if (typeof result !== 'function') {
      return result;
    }
    // A port returns a function only to cancel a subscription or a scheduled task.
    const cancel = () => {
      cancellations.delete(cancel);
      result();
    };
    cancellations.add(cancel);
    return cancel;
  }

  function wrapPort(port: object): object {
    return new Proxy(port, {
      get: (target, key) => {
        const member = Reflect.get(target, key);
        // A capitalized member is a React component, whose identity must stay stable.
        const isMethod = typeof member === 'function' && /^[a-z]/.test(String(key));
        return isMethod ? (...args: unknown[]) => callPort(target, member, args) : member;
      },
    });
  }

  const entries = Object.entries(devicePorts).map(([name, port]) => [name, port && wrapPort(port)]);
  return {
    ports: Object.fromEntries(entries),
    endProcess: () => {
      hasEnded = true;
      [...cancellations].forEach((cancel) => cancel());
    },
  };
}
