import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { fakeUiDependencies } from '../dev/fakes/fake-ui-dependencies';
import { DependenciesContext } from '../src/query-hooks/app-context';

const FLUSH_STEP_COUNT = 5;
const FLUSH_STEP_MS = 100;

const appStateListeners = new Set();

/** Advances Jest's fake timers. The fake clock does not move. */
export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances in steps, because React renders only when an `act` call ends. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) await advanceTimers(FLUSH_STEP_MS);
}

/** Launches the app through its real routes, on the database and fakes of `context`. */
export async function renderApp(context, initialUrl = '/') {
  AppState.addEventListener.mockImplementation((_eventType, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const dependencies = { ...context, ...fakeUiDependencies };
  const app = await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  await flushUpdates();
  return app;
}

async function setAppState(state) {
  await act(() => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

export async function backgroundApp() {
  await setAppState('background');
}

export async function resumeApp() {
  await setAppState('active');
}

/** Presses the control with the accessible name `name`, then flushes the resulting updates. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Confirms `date` (`YYYY-MM-DD`) in the open date picker. */
export async function pickDate(date) {
  await enterText('YYYY-MM-DD', date);
  await pressControl('OK');
}

/** Confirms `time` (`HH:mm`) in the open time picker. */
export async function pickTime(time) {
  await enterText('HH:mm', time);
  await pressControl('OK');
}
