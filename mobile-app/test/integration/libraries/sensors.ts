/** On Android it stops as the activity pauses, and for good once the activity is destroyed. */
function createBarometer(phone) {
  const listeners = new Set();
  let isRunning = false;
  let willResume = false;

  if (phone.os === 'android') {
    phone.events.on('pause', () => (isRunning = false));
    phone.events.on('resume', () => (isRunning = willResume));
    phone.events.on('destroy', () => {
      isRunning = false;
      willResume = false;
    });
  }
  phone.events.on('second', () => {
    if (!isRunning) return;
    for (const listener of listeners) listener({ pressure: phone.mountain.pressureHpa() });
  });

  return {
    isAvailableAsync: async () => true,
    setUpdateInterval() {},
    hasListeners: () => listeners.size > 0,
    removeAllListeners: () => listeners.clear(),
    addListener(listener) {
      // Only the first listener starts the sensor.
      if (listeners.size === 0) {
        isRunning = true;
        willResume = true;
      }
      listeners.add(listener);
    },
  };
}

/** It stands for Motion & Fitness on iOS, and for activity recognition on Android. */
function createPedometer(phone) {
  let status = 'undetermined';
  return {
    getPermissionsAsync: async () => ({ status, granted: status === 'granted' }),
    async requestPermissionsAsync() {
      status = phone.prompt('motion') === 'allow' ? 'granted' : 'denied';
    },
  };
}

export const sensorLibraries = (phone) => ({
  'expo-sensors': { Barometer: createBarometer(phone), Pedometer: createPedometer(phone) },
});
