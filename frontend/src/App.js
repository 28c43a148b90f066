import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { installAdapters } from './adapters/registry';
import { ErrorBoundary } from './components/ErrorBoundary';
import { QueryProvider } from './components/QueryProvider';
import { UiProvider } from './components/UiProvider';
import { applyLanguage } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { SignedInRoot } from './navigation/SignedInRoot';
import { setApiUrl } from './services/client';
import { clearCachedData, restorePhoneData } from './services/phoneData';
import { removeStoredCaches } from './services/queryCache';
import { startSignOutSender } from './services/signOutQueue';
import { usePreferencesStore } from './stores/preferencesStore';
import { useSessionStore } from './stores/sessionStore';
import { ThemeProvider } from './theme/ThemeProvider';
import { fontFiles } from './theme/typography';

async function restoreState() {
  await restorePhoneData();
  await applyLanguage(usePreferencesStore.getState().language);
}

function useIsReady() {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    restoreState().then(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}

function App() {
  const userId = useSessionStore((state) => state.session?.userId);
  useEffect(() => startSignOutSender(), []);
  if (!useIsReady()) return null;

  return (
    <ThemeProvider>
      {/* Cached data may be what failed to render, so a restart drops it. */}
      <ErrorBoundary onReset={removeStoredCaches}>
        <QueryProvider key={userId} userId={userId}>
          <UiProvider>{userId ? <SignedInRoot /> : <AppNavigator account={null} />}</UiProvider>
        </QueryProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function subscribeToAppState(setIsFocused) {
  const subscription = AppState.addEventListener('change', (state) => setIsFocused(state !== 'background'));
  return () => subscription.remove();
}

/**
 * Connects the app to a platform and a server, and returns its root component.
 * The entry point renders that inside a safe-area provider.
 */
export function createApp({ adapters, apiUrl }) {
  if (!apiUrl) throw new Error('createApp needs apiUrl: set EXPO_PUBLIC_API_URL when building the app');

  installAdapters(adapters);
  setApiUrl(apiUrl);
  SplashScreen.preventAutoHideAsync();
  onlineManager.setEventListener(adapters.connectivity.subscribe);
  focusManager.setEventListener(subscribeToAppState);

  usePreferencesStore.subscribe(({ language }, previous) => {
    if (language !== previous.language) applyLanguage(language);
  });
  useSessionStore.subscribe(({ session }, previous) => {
    if (previous.session && previous.session.userId !== session?.userId) clearCachedData();
  });

  return App;
}
