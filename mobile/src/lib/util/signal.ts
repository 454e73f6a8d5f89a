export type Signal<Value> = {
  emit: (value: Value) => void
  /** Gives the function that stops listening. */
  on: (listener: (value: Value) => void) => () => void
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>()
  return {
    emit(value) {
      for (const listener of [...listeners]) listener(value)
    },
    on(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
