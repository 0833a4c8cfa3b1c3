export function createEmitter() {
  const handlers = new Set();
  return {
    emit: (event) => handlers.forEach((handler) => handler(event)),
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
