import axios from 'axios';
import Constants from 'expo-constants';

const TIMEOUT_MS = 8000;
/** These are about the form of a request, and their messages are written for a programmer. */
const OUR_FAULTS = [400, 401, 413, 415];

// A development build keeps the `extra` that it was built with, so `npm run phone` sends its address
// along with the code.
const servedUrl = __DEV__ ? process.env.EXPO_PUBLIC_SERVED_API_URL : undefined;

/** Empty in the browser build, which the backend itself serves. */
export const API_URL = (servedUrl ?? Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/$/, '');

/** Headers for a request that no cache may answer, since that would hide a lost signal. */
export const UNCACHED = { 'Cache-Control': 'no-cache' };

/** `message` is fit to show. With no `status`, our server never answered. */
export class ApiError extends Error {
  constructor({ status, data, timedOut = false } = {}) {
    const said = OUR_FAULTS.includes(status) ? 'Something went wrong. Try again.' : data?.message;
    super(said ?? "Couldn't reach the server.");
    this.status = status;
    this.data = data;
    this.timedOut = timedOut;
    this.isUnreachable = status === undefined;
  }
}

export const client = axios.create({ baseURL: API_URL, timeout: TIMEOUT_MS });

/** Resolves to the reply's body. Takes axios's options, such as `params` and `signal`. */
export async function request(url, options) {
  const { status, data } = await client(url, { validateStatus: null, ...options }).catch(
    (error) => {
      throw axios.isCancel(error)
        ? error
        : new ApiError({ timedOut: error.code === 'ECONNABORTED' });
    },
  );
  if (status === 204) return null;
  // Our server always sends JSON: a page is from a Wi-Fi sign-in or a proxy.
  if (typeof data !== 'object') throw new ApiError();
  if (status >= 400) throw new ApiError({ status, data });
  return data;
}
