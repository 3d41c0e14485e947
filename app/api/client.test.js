import { ApiError } from './client';

test("a refusal's words are shown, but not those about a malformed request", () => {
  const shown = (status, message) => new ApiError({ status, data: { message } }).message;
  expect(shown(503, 'Radar is busy.')).toBe('Radar is busy.');
  expect(shown(400, 't must not be in the future')).toBe('Something went wrong. Try again.');
  expect(shown(401, 'PUT /install first.')).toBe('Something went wrong. Try again.');
});
