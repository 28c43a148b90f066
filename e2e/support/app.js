/** Drives the preview in `page`. */
export function createAppDriver(page, api) {
  const { serverUrl } = api;
  const callPreview = (name, ...args) =>
    page.evaluate(([method, methodArgs]) => window.preview[method](...methodArgs), [name, args]);
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const waitForScreen = () => page.waitForFunction(() => window.preview?.getRouteName());

  async function open() {
    await page.addInitScript((url) => (window.previewApiUrl = url), serverUrl);
    await page.goto('/');
    await waitForScreen();
  }

  return {
    /** Opens the app signed out. */
    open,

    /** Opens the app as `email`, skipping the code. Returns an API client of the same user. */
    async signIn(email) {
      if (page.url() === 'about:blank') await open();
      const accountResponse = page.waitForResponse(`${serverUrl}/me`);
      await callPreview('startSession', await api.createSession(email));
      await accountResponse;
      await page.waitForFunction(() => ![undefined, 'SignIn', 'CodeEntry'].includes(window.preview.getRouteName()));
      return api.signIn(email);
    },

    /** Closes and reopens the app; what it stored on the phone remains. */
    async restart() {
      await page.reload();
      await waitForScreen();
    },

    /** Goes straight to a screen or tab, by its name in `ROUTES`. */
    openScreen: (name, params) => callPreview('openScreen', name, params),

    /** Airplane mode. It lasts through `restart`. */
    setOffline: (isOffline) => callPreview('setAirplaneMode', isOffline),

    /** What the app gave to other apps, as `{ kind: 'url' | 'call' | 'settings' | 'browser', target }`. */
    getHandOffs: () => callPreview('getHandOffs'),

    setLanguage: (language) => callPreview('setLanguage', language),

    /** What the app's layouts take the phone's text size to be. It does not enlarge the text. */
    setFontScale: (fontScale) => callPreview('setFontScale', fontScale),

    /** The button whose accessible name is exactly `name`, or matches it if it is a RegExp. */
    getButton,

    pressButton: (name) => getButton(name).click(),

    /** Text on the screen in front. `page.getByText` also finds the hidden screens beneath it. */
    getText: (text, options) => page.getByText(text, options).filter({ visible: true }),

    getField: (name) => page.getByRole('textbox', { name, exact: true }),

    /** Answers the app's requests to an API path, such as `/invoices*`, with a 500. */
    failRequests: (pathPattern) =>
      page.route(`${serverUrl}${pathPattern}`, (route) =>
        route.fulfill({
          status: 500,
          json: { code: 'internal_error' },
          headers: { 'Access-Control-Allow-Origin': '*' },
        }),
      ),

    /** Leaves the app's requests to an API path unanswered. */
    stallRequests: (pathPattern) => page.route(`${serverUrl}${pathPattern}`, () => {}),

    /** Ends `failRequests` and `stallRequests`. */
    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}
