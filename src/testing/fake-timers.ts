import { act } from '@testing-library/react-native';

const STEP_COUNT = 4;
const STEP_DURATION_MS = 500;

/** Lets debounces, requests and renders finish. React renders after each `act`, and a render can start the next timer. */
export async function waitUntilIdle() {
  for (let step = 0; step < STEP_COUNT; step += 1) await act(() => jest.advanceTimersByTimeAsync(STEP_DURATION_MS));
}
