import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { storedRecords } from '../../testing/storedRecords.js';
import { client } from '../api/client';
import { queryClient } from '../api/queryClient';
import { App } from '../App';
import { forgetRecords } from '../services/records';

export const COVERAGE = {
  finalThrough: '2026-01-30',
  preliminaryThrough: null,
  updatedAt: '2026-06-01T12:00:00.000Z',
  gaps: [],
  sample: false,
};

const TILE = new ArrayBuffer(0);
const USUAL_ROUTES = {
  '/health': { ok: true, coverage: COVERAGE },
  '/radar': TILE,
  '/radar/hail': TILE,
};

/**
 * Stands in for the backend. `routes` maps a path to a body or to `(params, request) => body`,
 * which may throw `{ status, data }`. A path that is not in it is unreachable.
 */
export function answerWith(routes) {
  const all = { ...USUAL_ROUTES, ...routes };
  client.defaults.adapter = async (request) => {
    const route = all[request.url];
    if (!route) throw new Error('Network Error');
    try {
      const data = typeof route === 'function' ? await route(request.params, request) : route;
      return { status: 200, data };
    } catch (refusal) {
      if (refusal.status) return refusal;
      throw refusal;
    }
  };
}

const firstScreen = () => screen.findAllByRole(/tab|heading/);

/** Renders the whole app. Besides `routes`, it takes the options of `storedRecords`. */
export async function renderApp({ routes = {}, ...stored } = {}) {
  answerWith(routes);
  await AsyncStorage.multiSet(storedRecords(stored));
  render(<App />);
  await firstScreen();
}

/** Ends the app and starts it again on what it stored. */
export async function restartApp() {
  screen.unmount();
  queryClient.clear();
  forgetRecords();
  render(<App />);
  await firstScreen();
}

export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
