/** The part of expo-location that the adapters use, with `phone` to play the device's side. */
export function createFakeExpoLocation() {
  const { Accuracy, ActivityType } = jest.requireActual('expo-location');
  const phone = {
    permission: { status: 'granted', granted: true },
    isLocationOn: true,
    /** The position and heading watches that have not been removed. */
    watches: [],
    /** The options of the background task, while one is registered. */
    task: null,
  };

  function addWatch(send, fail) {
    const watch = { send, fail };
    phone.watches.push(watch);
    return {
      remove() {
        phone.watches = phone.watches.filter((other) => other !== watch);
      },
    };
  }

  return {
    phone,
    Accuracy,
    ActivityType,
    getForegroundPermissionsAsync: async () => phone.permission,
    hasServicesEnabledAsync: async () => phone.isLocationOn,
    watchPositionAsync: jest.fn(async (_options, send, fail) => addWatch(send, fail)),
    watchHeadingAsync: async (send, fail) => addWatch(send, fail),
    hasStartedLocationUpdatesAsync: async () => phone.task !== null,
    startLocationUpdatesAsync: jest.fn(async (_name, options) => {
      phone.task = options;
    }),
    stopLocationUpdatesAsync: async () => {
      if (phone.task === null) throw new Error('Task not found');
      phone.task = null;
    },
  };
}
