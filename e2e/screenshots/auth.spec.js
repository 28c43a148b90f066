import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

test('sign-in', async ({ app, capture }) => {
  await app.open();
  await capture('sign-in-empty');

  await app.getField('Email').fill('robin@carrier');
  await app.pressButton('Email me a code');
  await expect(app.getText('Enter an email address')).toBeVisible();
  await capture('sign-in-invalid');
});

test('code entry', async ({ app, api, capture }) => {
  const email = `robin.${randomUUID().slice(0, 4)}@carrier.example`;
  await app.open();
  await app.getField('Email').fill(email);
  await app.pressButton('Email me a code');
  await app.getField('6-digit code').fill('481');
  await capture('code-entry-typing');

  await app.getField('6-digit code').fill((await api.readCode(email)) === '481516' ? '481517' : '481516');
  await expect(app.getText('That code isn’t right')).toBeVisible();
  await capture('code-entry-wrong');
});

test('sign-in failing', async ({ app, capture }) => {
  await app.open();
  await app.failRequests('/auth/*');
  await app.getField('Email').fill('robin@carrier.example');
  await app.pressButton('Email me a code');
  await expect(app.getText('Something went wrong on our side')).toBeVisible();
  await capture('sign-in-failed');
});
