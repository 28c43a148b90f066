import path from 'node:path';

import { readSharedFile } from '../support/downloads';
import { expect, getDemoEmail, test } from '../support/fixtures';
import { captureLoadingAndError, LARGEST_CENTS, LONGEST_NAME, overrideFields } from '../support/responses';
import { rootDirectory } from '../support/settings';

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
  await capture('year-statement-filled', { height: 1700 });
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

test('reports loading and error', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  await captureLoadingAndError({ app, capture }, 'reports', '/reports*', () => app.openScreen('Reports'));
});

test('year statement loading and error', async ({ app, capture }) => {
  await app.signIn(getDemoEmail('owner'));
  await captureLoadingAndError({ app, capture }, 'year-statement', '/reports/years/*', () =>
    app.openScreen('YearStatement'),
  );
});

test('report with the longest name and amounts', async ({ app, page, capture }) => {
  const amountFields = ['revenueCents', 'feeCents', 'fuelCents', 'netCents', 'totalCents'];
  const amounts = Object.fromEntries(amountFields.map((field) => [field, LARGEST_CENTS]));
  await overrideFields(page, '/reports*', { ...amounts, debtorName: LONGEST_NAME });
  await openReports(app, 'owner');
  await app.pressButton('Earlier');
  await waitForReport(app);
  await capture('reports-longest', FULL_PAGE);
});

// The preview's printer hands over the HTML, which Chromium prints here as a phone's web view would.
test('printed pages', async ({ app, page, context }) => {
  const printPage = await context.newPage();
  async function printSharedPdf(name) {
    const { text } = await readSharedFile(page, () => app.pressButton(/Share PDF/));
    await printPage.setContent(text);
    await printPage.pdf({ path: path.join(rootDirectory, 'screenshots', `${name}.pdf`), format: 'Letter' });
  }
  await openReports(app, 'owner');
  await app.pressButton('Earlier');
  await waitForReport(app);
  await app.pressButton('Share');
  await printSharedPdf('report');

  await app.openScreen('YearStatement');
  await app.pressButton('Send to accountant');
  await printSharedPdf('year-statement');
});
