import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import '../i18n';
import { installAdapters } from '../adapters/registry';
import { UiProvider } from '../components/UiProvider';
import { ROUTES } from '../constants/routes';
import { ACCOUNT_QUERY_KEY } from '../hooks/useAccount';
import { navigationRef } from '../navigation/navigationRef';
import { useSessionStore } from '../stores/sessionStore';
import { ThemeProvider } from '../theme/ThemeProvider';
import { createAccount } from './createAccount';
import { createTestAdapters } from './createTestAdapters';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

/**
 * Renders an element, or a screen component, as a signed-in user. Mock the services that it calls.
 * Every name in `ROUTES` is a blank screen, so `getCurrentRoute()` tells where it navigated.
 *
 * @param {object | null} [options.account] From `createAccount`; null for a signed-out user.
 * @param {object} [options.params] The screen's route params.
 * @param {object} [options.adapters] Added to the core adapter spies.
 */
export function renderWithProviders(subject, { account = createAccount(), params, adapters: overrides } = {}) {
  const adapters = createTestAdapters(overrides);
  installAdapters(adapters);
  useSessionStore.setState({ session: account && { token: 'token', userId: account.user.id } });

  // An infinite gcTime starts no timer that would outlive the test.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  if (account) {
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, {
      ...account,
      clockOffsetMs: Date.parse(account.serverTime) - Date.now(),
    });
  }
  const Subject = typeof subject === 'function' ? subject : () => subject;

  render(
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        <UiProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={Subject} initialParams={params} />
            {Object.values(ROUTES).map((name) => (
              <Stack.Screen key={name} name={name} component={BlankScreen} />
            ))}
          </Stack.Navigator>
        </UiProvider>
      </QueryClientProvider>
    </ThemeProvider>,
  );

  return { adapters, queryClient, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}
