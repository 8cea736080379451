import type { Unsubscribe } from '../services/subscription';

/** An immutable value and its subscribers, in the shape that useSyncExternalStore takes. */
export class Observable<Value> {
  private value: Value;
  private readonly listeners = new Set<() => void>();

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  readonly getValue = (): Value => this.value;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.listeners.forEach(listener => listener());
    }
  }
}
