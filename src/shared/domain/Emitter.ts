export type Unsubscribe = () => void;

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}

/** A value with change events, in the shape that useSyncExternalStore takes. */
export class ObservableValue<Value> extends Emitter<Value> {
  constructor(private value: Value) {
    super();
  }

  readonly getValue = (): Value => this.value;

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.emit(value);
    }
  }
}
