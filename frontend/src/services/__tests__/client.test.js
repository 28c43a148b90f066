import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { getAdapters } from '../../adapters/registry';
import { getSession, startSession } from '../../stores/sessionStore';
import { getErrorMessage } from '../../utils/errors';
import { client } from '../client';

const transport = jest.fn();
client.defaults.adapter = transport;

function rejectWith(response, beforeRejecting) {
  transport.mockImplementation(async (config) => {
    await beforeRejecting?.();
    throw new AxiosError('Request failed', 'ERR', config, {}, response);
  });
}

const getFailure = () => client.get('/me').catch((error) => error);

beforeEach(() => startSession({ token: 'first-token', user: { id: 'user-1' } }));

it("sends the session's token", async () => {
  transport.mockResolvedValue({ status: 200 });

  await client.get('/me');

  expect(transport.mock.calls[0][0].headers.Authorization).toBe('Bearer first-token');
});

it('clears the token on a 401', async () => {
  rejectWith({ status: 401, data: { code: 'unauthorized' } });

  await getFailure();

  expect(getSession()).toBeNull();
  expect(await getAdapters().secureStorage.getItem('session')).toBeNull();
});

it("keeps a new session when the previous one's request gets a late 401", async () => {
  rejectWith({ status: 401 }, () => startSession({ token: 'second-token', user: { id: 'user-2' } }));

  await getFailure();

  expect(getSession().token).toBe('second-token');
});

it("rejects a refusal with the server's code and details", async () => {
  rejectWith({ status: 422, data: { code: 'validation_failed', details: { fields: { email: 'required' } } } });

  expect(await getFailure()).toMatchObject({
    code: 'validation_failed',
    details: { fields: { email: 'required' } },
    isTransient: false,
  });
});

it("treats a proxy's error page as a transient server error", async () => {
  rejectWith({ status: 502, data: '<html>Bad Gateway</html>' });

  expect(await getFailure()).toMatchObject({ code: 'internal_error', isTransient: true });
});

it("never shows the server's technical message", async () => {
  rejectWith({ status: 400, data: { code: 'unheard_of', message: 'technical text' } });

  expect(getErrorMessage(await getFailure())).toBe('That didn’t work. Try again, or message support.');
});

it('sends nothing while offline', async () => {
  onlineManager.setOnline(false);

  expect(await getFailure()).toMatchObject({ code: 'offline' });
  expect(transport).not.toHaveBeenCalled();
});
