import { expect } from '../support/fixtures';
import { test } from '../support/fuel';

test('acceptance check 8, no location: Fuel asks for a city and lists the stations near it', async ({
  app,
  fuel,
  email,
}) => {
  await fuel.open(email, { access: 'denied' });
  await expect(app.getText('What city are you near?')).toBeVisible();

  await app.getField('City').fill('dodge ci');
  await app.pressButton('Dodge City, KS');

  await expect(app.getText('2 stops near Dodge City')).toBeVisible();
  await expect(fuel.rows).toHaveText([/Twelve Mile Fuel/, /Two Mile Fuel/]);
  await expect(fuel.map.getByRole('button', { name: /Two Mile Fuel/ })).toBeInViewport();
});

test('acceptance check 9, route filter: only the station 2 mi from the route is listed', async ({
  app,
  fuel,
  email,
}) => {
  await fuel.open(email, { placeName: 'Dodge City, KS' });
  await expect(fuel.rows).toHaveCount(2);

  await fuel.chooseDestination('garden city ks', 'Garden City, KS');

  await expect(app.getText('1 stop on the route')).toBeVisible();
  await expect(fuel.rows).toHaveText([/Two Mile Fuel.*20 mi ahead · 2\smi\soff/]);
  await expect(fuel.map.getByRole('button', { name: /Twelve Mile Fuel/ })).toHaveCount(0);
});

test('the route filter works from a typed city', async ({ app, fuel, email }) => {
  await fuel.open(email, { access: 'denied' });
  await app.getField('City').fill('67801');
  await app.getField('City').press('Enter');

  await fuel.chooseDestination('garden city ks', 'Garden City, KS');

  await expect(fuel.rows).toHaveText([/Two Mile Fuel/]);
});

test('an ambiguous destination waits for the driver to pick a state', async ({ app, fuel, email }) => {
  await fuel.open(email);
  await app.pressButton('Where to?');
  await app.getField('Destination').fill('Springfield');
  await app.getField('Destination').press('Enter');

  await app.pressButton('Springfield, IL');

  await expect(app.getText(/stops on the route/)).toBeVisible();
});

test('a via city changes the highway', async ({ app, page, fuel, email }) => {
  await fuel.open(email);
  await fuel.chooseDestination('denver', 'Denver, CO');
  await expect(page.getByRole('radio', { name: /via I-80/ })).toBeChecked();

  await app.pressButton(/^Change route/);
  await app.pressButton('Add a city on the way');
  await app.getField('Via').fill('kansas city mo');
  await app.pressButton('Kansas City, MO');

  await expect(page.getByRole('radio', { name: /via I-70/ })).toBeChecked();
});

test('Navigate hands the station to the maps app', async ({ app, fuel, email }) => {
  await fuel.open(email, { placeName: 'Dodge City, KS' });
  await fuel.map.getByRole('button', { name: /Two Mile Fuel/ }).click();

  await app.pressButton('Navigate');

  expect(await app.getHandOffs()).toEqual([{ kind: 'url', target: expect.stringMatching(/daddr=37\.\d+,-100\.\d+/) }]);
});

test('the list still shows after a restart without signal or tiles', async ({ app, page, fuel, email }) => {
  await fuel.open(email, { placeName: 'Dodge City, KS' });
  await expect(fuel.rows).toHaveCount(2);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Two Mile Fuel'));

  await app.setOffline(true);
  await fuel.setLocation({ placeName: 'Omaha, NE', hasMapTiles: false });
  await app.restart();
  await app.openScreen('Fuel');

  await expect(page.getByRole('group', { name: 'Fuel stops' })).toContainText('Offline.');
  await expect(fuel.rows).toHaveCount(2);
});

test('the fuel plan uses the saved truck', async ({ app, fuel, email }) => {
  await fuel.open(email);
  await fuel.chooseDestination('denver', 'Denver, CO');
  await app.pressButton('Fuel plan');
  await expect(app.getText('Arrive with 25 gal')).toBeVisible();

  await app.pressButton('Change your truck’s figures');
  await app.getField('Safety margin (gal)').fill('10');
  await app.pressButton('Save');

  await expect(app.getText('Arrive with 10 gal')).toBeVisible();
});

test('tapping a cluster zooms in on its stations', async ({ fuel, email }) => {
  await fuel.open(email);
  await fuel.chooseDestination('denver', 'Denver, CO');
  const destinationMarker = fuel.map.getByRole('img', { name: 'Denver, CO' });
  await expect(destinationMarker).toBeInViewport();

  await fuel.map
    .getByRole('button', { name: /^1\d stops\. Zoom in/ })
    .first()
    .click();

  await expect(destinationMarker).not.toBeInViewport();
});

test('dragging the header lowers the expanded list', async ({ app, page, fuel, email }) => {
  await fuel.open(email);
  await app.pressButton('Expand or shrink the list');
  const heading = page.getByRole('heading', { name: 'Cheapest first' });
  const getHeadingTop = async () => (await heading.boundingBox()).y;
  await expect.poll(getHeadingTop).toBeLessThan(150);

  await heading.hover();
  await page.mouse.down();
  await page.mouse.move(100, 450, { steps: 10 });
  await page.mouse.up();

  await expect.poll(getHeadingTop).toBeGreaterThan(350);
});

test('the next user does not see the trip', async ({ app, api, page, fuel, email }) => {
  await fuel.open(email);
  await fuel.chooseDestination('denver', 'Denver, CO');
  await app.openScreen('More');
  await app.pressButton('Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await app.getField('Email').waitFor();

  await fuel.open((await api.createCarrier()).email);

  await app.pressButton('Where to?');
  await expect(app.getText('Enter a destination')).toBeVisible();
});
