import type { Unsubscribe } from '../../src/services/subscription';

export interface Observable<Value> {
  getValue(): Value;
  /** Notifies the listeners unless `value` is the current value. */
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe: listener => addListener(listeners, listener),
  };
}
