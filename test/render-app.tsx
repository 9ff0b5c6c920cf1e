import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { RuntimeLoaderContext } from '@/contexts/runtime-loader-context';
import { FakeAdBanner } from '@/dev/store/fake-ad-banner';
import { createRuntimeLoader } from '@/lib/runtime/runtime';

import { FakeTimePicker } from './fakes/time-picker';
import { createTestPhone } from './test-phone';

const SETTLE_STEP_COUNT = 5;

/** Advances the fake clock, running timers and rendering their results. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending writes, queries and renders without moving the clock. */
export async function flushUpdates() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(0);
}

/** Presses the control with this accessible name and waits for its effects. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

/** Replaces the text of the field with this label. */
export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Renders the real routes on `phone`, or on a new one made from the `createTestPhone` options. */
export async function renderApp({ phone: givenPhone, initialUrl = '/', ...phoneOptions } = {}) {
  const phone = givenPhone ?? (await createTestPhone(phoneOptions));
  const loadRuntime = createRuntimeLoader({
    ...phone,
    AdBanner: FakeAdBanner,
    TimePicker: FakeTimePicker,
  });
  const wrapper = ({ children }) => (
    <RuntimeLoaderContext value={loadRuntime}>{children}</RuntimeLoaderContext>
  );
  const rendering = renderRouter('./app', { initialUrl, wrapper });
  const { unmount } = await rendering;
  await flushUpdates();
  return { phone, loadRuntime, unmount, getPathname: rendering.getPathname };
}
