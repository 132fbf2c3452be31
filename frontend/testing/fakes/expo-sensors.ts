function createSensor() {
  const listeners = new Set();
  return {
    isAvailable: true,
    async isAvailableAsync() {
      return this.isAvailable;
    },
    setUpdateInterval() {},
    addListener(listener) {
      if (!this.isAvailable) throw new Error('addListener was called on an unavailable sensor.');
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    getListenerCount: () => listeners.size,
    emitMeasurement: (measurement) => listeners.forEach((listener) => listener(measurement)),
  };
}

export const Accelerometer = createSensor();
export const Magnetometer = createSensor();
