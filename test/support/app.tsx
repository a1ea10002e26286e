import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { createDataset } from '../../src/domain/records/dataset';
import { resolveDataset } from '../../src/domain/records/resolveDataset';
import { readDataset } from '../../src/services/storage/recordRepository';
import { openTestStore } from '../builders/store';
import { createTestServices } from './createTestServices';

/** Longer than any sheet or card animation, and shorter than a toast. */
const ANIMATION_TIMEOUT_MS = 400;

/** Runs pending writes, and the timers that are due within `milliseconds`. */
export async function advanceTime(milliseconds = ANIMATION_TIMEOUT_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the whole app on a real SQLite database that holds `dataset`. */
export async function renderApp(dataset = createDataset(), services = createTestServices()) {
  await openTestStore({ dataset, connection: services.connection });

  async function startApp() {
    render(<App services={services} />);
    await advanceTime();
  }
  await startApp();

  return {
    services,
    /** Reads the resolved records from SQLite, bypassing the app's memory. */
    readStoredData: async () => resolveDataset(await readDataset(services.connection)),
    async restartApp() {
      screen.unmount();
      await startApp();
    },
  };
}

/** Returns the one visible control with `role` whose accessibility label matches `label`. */
export function getControl(role: string, label: string | RegExp) {
  const controls = screen.getAllByLabelText(label).filter((element) => element.props.role === role);
  if (controls.length !== 1)
    throw new Error(`Found ${controls.length} of role ${role} with label ${label}; expected 1`);
  return controls[0];
}

export async function pressControl(role: string, label: string | RegExp) {
  fireEvent.press(await waitFor(() => getControl(role, label)));
  await advanceTime();
}

export function pressButton(label: string | RegExp) {
  return pressControl('button', label);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
