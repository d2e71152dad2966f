export function createFakeVectorSensor() {
  const listeners = new Set();
  return {
    listeners,
    isAvailable: async () => true,
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (sample) => listeners.forEach((listener) => listener(sample)),
  };
}
