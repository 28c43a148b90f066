import { apiUrl } from './settings';

/** Calls the dev server, outside the app's client and whatever airplane mode says. */
export async function callDevServer(method, path, body, token) {
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body ? JSON.stringify(body) : undefined,
  });
  const text = await response.text();
  const data = text ? JSON.parse(text) : null;
  if (!response.ok) throw new Error(data?.message ?? `${method} ${path} returned ${response.status}`);
  return data;
}
