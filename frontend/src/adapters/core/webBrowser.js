import * as WebBrowser from 'expo-web-browser';

export const webBrowser = {
  /** Opens `url` in the in-app browser. Resolves when it closes on iOS, and when it opens on Android. */
  async openPage(url) {
    await WebBrowser.openBrowserAsync(url, { dismissButtonStyle: 'done' });
  },
};
