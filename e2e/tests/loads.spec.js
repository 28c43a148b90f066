import { expect } from '../support/fixtures';
import { test } from '../support/loads';

const readDollars = (text, pattern) => Number(pattern.exec(text)[1].replace(/[$,]/g, '').replace('−', '-'));
const readProfit = (text) => readDollars(text, /Est\. profit\s*(−?\$[\d,]+)/);
const readRatePerMile = (text) => readDollars(text, /(\$\d+\.\d\d) a mile/);

/** Waits until there are cards and `isExpected` holds for the text of each. */
function expectEveryCard(loads, isExpected) {
  return expect
    .poll(async () => {
      const texts = await loads.cards.allInnerTexts();
      return texts.length > 0 && texts.every(isExpected);
    })
    .toBe(true);
}

test('loads are listed with the best estimated profit first', async ({ loads, carrier }) => {
  await loads.open(carrier.email);
  await expect(loads.cards.nth(2)).toBeVisible();

  const profits = (await loads.cards.allInnerTexts()).slice(0, 3).map(readProfit);

  expect(profits).toEqual(profits.toSorted((first, second) => second - first));
});

test('equipment and rate filters narrow the list', async ({ loads, carrier }) => {
  await loads.open(carrier.email);

  await loads.chooseFilter('Equipment', 'Reefer');
  await loads.chooseFilter('Rate a mile', '$2.50+ a mile');

  await expectEveryCard(loads, (text) => text.includes('Reefer') && readRatePerMile(text) >= 2.5);
});

test('a state as the destination lists only loads that deliver there', async ({ app, loads, carrier }) => {
  await loads.open(carrier.email);

  await app.pressButton('Destination');
  await app.getField('State or city').fill('tex');
  await app.pressButton('Anywhere in Texas');

  await expectEveryCard(loads, (text) => text.includes(', TX'));
});

test('a saved load is under Saved after a restart', async ({ app, loads, carrier }) => {
  const client = await loads.open(carrier.email);
  const lane = await loads.cards.first().getAttribute('aria-label');

  await loads.cards.first().getByRole('button', { name: /^Save/ }).click();
  await expect.poll(async () => (await client.get('/loads', { savedOnly: true })).items.length).toBe(1);
  await app.restart();
  await app.openScreen('Loads');
  await loads.toggleFilter('Saved');

  await expect(loads.cards).toHaveCount(1);
  await expect(loads.cards).toHaveAccessibleName(lane);
});

test('with location denied, a typed city gives the empty miles', async ({ app, loads, carrier }) => {
  await loads.open(carrier.email, { access: 'denied' });

  await app.pressButton('Choose a city');
  await app.getField('City or ZIP code').fill('denver');
  await app.pressButton('Denver, CO');

  await expect(app.getButton('Near Denver, CO')).toBeVisible();
  await expectEveryCard(loads, (text) => text.includes('Empty'));
});

test('a higher cost per mile lowers the profit', async ({ app, loads, carrier }) => {
  await loads.open(carrier.email);
  const readBestProfit = async () => readProfit(await loads.cards.first().innerText());
  const profit = await readBestProfit();

  await app.pressButton('Change your costs');
  await app.getField('Other costs per mile').fill('1.50');
  await app.pressButton('Save');

  await expect.poll(readBestProfit).toBeLessThan(profit);
});

test('calling the broker dials support and shows the reference of the relay request', async ({
  app,
  loads,
  carrier,
}) => {
  const client = await loads.open(carrier.email);
  await loads.openBestLoad();

  await app.pressButton('Call broker');

  await expect(app.getText('Give us this reference')).toBeVisible();
  const [request] = (await client.get('/support/messages')).items;
  await expect(app.getText(request.reference, { exact: true })).toBeVisible();
  expect(await app.getHandOffs()).toEqual([expect.objectContaining({ kind: 'call' })]);
});

test('starting an invoice fills in the load’s number and rate', async ({ app, loads, carrier }) => {
  await loads.open(carrier.email);
  const [rateDollars] = /\$[\d,]+/.exec(await loads.cards.first().innerText());
  await loads.openBestLoad();
  const reference = (await app.getText(/^Load \d+$/).innerText()).replace('Load ', '');

  await app.pressButton('Start invoice');

  await expect(app.getField(/^Load/)).toHaveValue(reference);
  await expect(app.getField(/amount/i)).toHaveValue(`${rateDollars}.00`);
});

test('a load’s route opens on the fuel map', async ({ app, loads, carrier }) => {
  await loads.open(carrier.email);
  const [, destination] = (await loads.cards.first().getAttribute('aria-label')).split(' to ');
  await loads.openBestLoad();

  await app.pressButton('See every stop on the map');

  await expect(app.getButton(new RegExp(`^Change route: .* to ${destination}`))).toBeVisible();
});

test('a driver sees no factoring fee and cannot start an invoice', async ({ app, loads, carrier }) => {
  await loads.open(carrier.driverEmail);

  await loads.openBestLoad();

  await expect(app.getText('Left after costs').first()).toBeVisible();
  await expect(app.getText(/Factoring fee|Start invoice/)).toHaveCount(0);
});

test('offline, the last list and its loads still open', async ({ app, loads, carrier }) => {
  await loads.open(carrier.email);
  await expect(loads.cards.first()).toBeVisible();

  await app.setOffline(true);
  await loads.openBestLoad();

  await expect(app.getText('Offline.')).not.toHaveCount(0);
  await expect(app.getText('What you’d keep')).toBeVisible();
});
