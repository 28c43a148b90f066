import { expect, getDemoEmail, test } from '../support/fixtures';

const FULL_PAGE = { height: 2700 };

async function openReports(app, accountKey) {
  await app.signIn(getDemoEmail(accountKey));
  await app.openScreen('Reports');
}

const waitForReport = (app) => expect(app.getText('Year statement')).toBeVisible();

test('month', async ({ app, capture }) => {
  await openReports(app, 'owner');
  await waitForReport(app);
  await capture('reports-this-month');
  await app.pressButton('Earlier');
  await waitForReport(app);
  await capture('reports-last-month', FULL_PAGE);
  await app.pressButton('Share');
  await capture('reports-share');
});

test('week, year and custom dates', async ({ app, capture, page }) => {
  await openReports(app, 'owner');
  for (const preset of ['Week', 'Year']) {
    await page.getByRole('radio', { name: preset, exact: true }).click();
    await app.pressButton('Earlier');
    await waitForReport(app);
    await capture(`reports-last-${preset.toLowerCase()}`);
  }
  await page.getByRole('radio', { name: 'Pick dates' }).click();
  await capture('reports-pick-dates');
  await app.pressButton('Show report');
  await waitForReport(app);
  await capture('reports-custom');
});

test('year statement', async ({ app, capture }) => {
  await openReports(app, 'owner');
  await app.pressButton(/Year statement/);
  await expect(app.getText('Gross revenue')).toBeVisible();
  await capture('year-statement-filled', { height: 1400 });
});

test('empty', async ({ app, capture }) => {
  await openReports(app, 'newOwner');
  await waitForReport(app);
  await capture('reports-empty');
  await app.pressButton(/Year statement/);
  await expect(app.getText('Use the arrows')).toBeVisible();
  await capture('year-statement-empty');
});

test('offline', async ({ app, capture }) => {
  await openReports(app, 'owner');
  await waitForReport(app);
  await app.setOffline(true);
  await capture('reports-offline');
});

test('loading', async ({ app, capture }) => {
  await app.stallRequests('/reports*');
  await openReports(app, 'owner');
  await capture('reports-loading');
});

test('error', async ({ app, capture }) => {
  await app.failRequests('/reports*');
  await openReports(app, 'owner');
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture('reports-error');
});
