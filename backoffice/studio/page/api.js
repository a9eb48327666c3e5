const TIMEOUT_MS = 60000;

export const apiUrl = (...names) => `/api/${names.map(encodeURIComponent).join('/')}`;

/** Gives the answer's JSON, or throws an error whose message is for the speaker. */
export async function request(url, options) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(url, { ...options, signal }).catch(() => {
    throw new Error('Le studio ne répond pas. Vérifiez qu’il est lancé, puis réessayez.');
  });
  const body = await response.json();
  if (!response.ok)
    throw new Error(body.detail ? `${body.message} (${body.detail})` : body.message);
  return body;
}

export const putText = (lineUrl, entry) =>
  request(`${lineUrl}/text`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(entry),
  });

export const putTake = (lineUrl, { text, audio }) =>
  request(`${lineUrl}/take?${new URLSearchParams({ text })}`, { method: 'PUT', body: audio });
