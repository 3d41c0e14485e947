import { ApiError } from './client';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://hail.example/' } } }));

test("a refusal's words are shown, but not those about a malformed request", () => {
  const shown = (status, message) => new ApiError({ status, data: { message } }).message;
  expect(shown(503, 'Radar is busy.')).toBe('Radar is busy.');
  expect(shown(400, 't must not be in the future')).toBe('Something went wrong. Try again.');
  expect(shown(401, 'PUT /install first.')).toBe('Something went wrong. Try again.');
});

test('a development build asks the server of `npm run phone`, and a release the one it was built for', () => {
  function addressWhen(isDevelopment, served) {
    jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
    if (served) process.env.EXPO_PUBLIC_SERVED_API_URL = served;
    let loaded;
    jest.isolateModules(() => (loaded = require('./client')));
    delete process.env.EXPO_PUBLIC_SERVED_API_URL;
    jest.replaceProperty(globalThis, '__DEV__', true);
    return loaded.client.defaults.baseURL;
  }
  expect(addressWhen(true, 'http://192.0.2.7:8080')).toBe('http://192.0.2.7:8080');
  expect(addressWhen(true)).toBe('https://hail.example');
  expect(addressWhen(false, 'http://192.0.2.7:8080')).toBe('https://hail.example');
});
