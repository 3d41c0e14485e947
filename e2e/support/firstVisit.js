export const FIRST_VISIT = { mostKb: 800, seconds: 5 };

/**
 * Call before opening the app. Returns `()`, the KB received so far with their headers, by kind of
 * file. Storm reports are left out, since the weather decides their size.
 */
export async function countKilobytes(page) {
  const session = await page.context().newCDPSession(page);
  const kinds = new Map();
  const totals = { all: 0 };
  session.on('Network.responseReceived', ({ requestId, type, response }) => {
    if (new URL(response.url).pathname !== '/reports') kinds.set(requestId, type);
  });
  session.on('Network.loadingFinished', ({ requestId, encodedDataLength }) => {
    if (!kinds.has(requestId)) return;
    for (const kind of [kinds.get(requestId), 'all']) {
      totals[kind] = (totals[kind] ?? 0) + encodedDataLength / 1000;
    }
  });
  await session.send('Network.enable');
  return () => ({ ...totals });
}
