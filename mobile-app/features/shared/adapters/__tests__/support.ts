import { AppState } from 'react-native';

export function runOn(os) {
  // Looked up on each call, because tests that reset modules get a new Platform.
  jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', os);
}

/** Lets every pending answer from a mocked library arrive. */
export function settle() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function buildLocation({ timestamp = 1000, ...coords } = {}) {
  return {
    timestamp,
    coords: {
      latitude: 46.5582,
      longitude: 7.9811,
      accuracy: 8,
      altitude: 3420,
      altitudeAccuracy: 6,
      speed: 1.2,
      ...coords,
    },
  };
}

/** Puts the app in a state, and returns a function that moves it to another. */
export function mockAppState(initialState) {
  const listeners = new Set();
  AppState.currentState = initialState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}
