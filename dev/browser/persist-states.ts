const STORAGE_KEY = 'paceful-simulator';

/** Keeps each named state object across reloads, so that a reload acts as a process kill. */
export function persistStates(states: Record<string, object>): void {
  const storedStates: Record<string, object> = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  );
  for (const [name, state] of Object.entries(states)) Object.assign(state, storedStates[name]);
  addEventListener('pagehide', () => localStorage.setItem(STORAGE_KEY, JSON.stringify(states)));
}
