import { ObservableValue } from "./observable-value";

/** An observable object that is replaced, never mutated, when some of its properties change. */
export class ObservableState<State extends object> extends ObservableValue<State> {
  update(changes: Partial<State>): void {
    this.set({ ...this.get(), ...changes });
  }
}
