type Method = (...parameters: unknown[]) => unknown;

/** The lifetime of one launch of the app. */
export interface AppProcess {
  signal: AbortSignal;
  /**
   * Returns a view of `service` that ends with the process: after `kill`, its
   * listeners and timers are removed, calls have no effect and promises never settle.
   */
  bindService<Service extends object>(service: Service): Service;
  kill(): void;
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

export function createAppProcess(): AppProcess {
  const controller = new AbortController();
  const { signal } = controller;
  const subscriptions = new Set<Method>();

  function addSubscription(subscribe: Method, parameters: unknown[]): Method {
    if (signal.aborted) {
      return () => {};
    }
    const unsubscribe = subscribe(...parameters) as Method;
    subscriptions.add(unsubscribe);
    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }

  function callMethod(method: Method, parameters: unknown[]): unknown {
    if (signal.aborted) {
      return createPendingPromise();
    }
    const result = method(...parameters);
    return result instanceof Promise
      ? result.finally(() =>
          signal.aborted ? createPendingPromise() : undefined,
        )
      : result;
  }

  // Every service method that takes a callback returns the function that cancels it.
  function bindMethod(method: Method): Method {
    return (...parameters) =>
      parameters.some(parameter => typeof parameter === 'function')
        ? addSubscription(method, parameters)
        : callMethod(method, parameters);
  }

  return {
    signal,
    bindService: service =>
      new Proxy(service, {
        get(target, name) {
          const member: unknown = Reflect.get(target, name);
          return typeof member === 'function'
            ? bindMethod(member as Method)
            : member;
        },
      }),
    kill() {
      controller.abort();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
