export function createListenerSet<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event: Event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
