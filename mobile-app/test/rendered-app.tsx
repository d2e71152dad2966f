import { setImmediate as pendingWork } from 'node:timers/promises';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { HypsoApp } from '@/app/hypso-app';
import { settingsChanged } from '@/features/settings';
import { runApp } from './running-app';

/** Does something to the rendered app, and waits for all that follows from it. */
export const settle = (work) =>
  act(async () => {
    await work?.();
    await pendingWork();
  });

export async function show(app) {
  render(<HypsoApp store={app.store} />);
  await settle();
}

/** The whole app on screen, past onboarding unless told otherwise. */
export async function openApp({ isOnboarded = true, ...options } = {}) {
  jest.useFakeTimers();
  const app = await runApp(options);
  if (isOnboarded) await app.dispatch(settingsChanged({ isOnboarded }));
  await app.pass({ seconds: 15 });
  await show(app);
  return app;
}

export async function reopen(app, options) {
  screen.unmount();
  await app.relaunch(options);
  await app.pass({ seconds: 15 });
  await show(app);
}

/** Presses the control with this label or, failing that, this text. */
export const press = (name) =>
  settle(() => fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name)));

export async function go(...names) {
  for (const name of names) await press(name);
}

export const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const wait = (seconds) => settle(() => jest.advanceTimersByTime(seconds * 1000));

/** Makes a gesture, and then pauses, so that the next one is not taken for a second tap. */
export async function gesture(testId) {
  await settle(() => fireGestureHandler(getByGestureTestId(testId)));
  await wait(1);
}
