import { navigationRef } from '../../frontend/src/navigation/navigationRef';
import { openTab, TAB_NAMES } from '../../frontend/src/navigation/tabs';
import { usePreferencesStore } from '../../frontend/src/stores/preferencesStore';
import { startSession } from '../../frontend/src/stores/sessionStore';
import { usePhoneStore } from './phoneStore';

/** What the Playwright fixtures call, as `window.preview`. */
export function exposeTestControls() {
  window.preview = {
    ...window.preview,
    startSession,
    getRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
    openScreen: (name, params) =>
      TAB_NAMES.includes(name) ? openTab(navigationRef, name, params) : navigationRef.navigate(name, params),
    setLanguage: (language) => usePreferencesStore.getState().setLanguage(language),
    setAirplaneMode: (isAirplaneMode) => usePhoneStore.setState({ isAirplaneMode }),
    setFontScale: (fontScale) => usePhoneStore.setState({ fontScale }),
    getHandOffs: () => usePhoneStore.getState().handOffs,
  };
}
