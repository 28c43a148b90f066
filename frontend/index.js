import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { nativeAdapters } from './src/adapters';
import { createApp } from './src/App';

const App = createApp({ adapters: nativeAdapters, apiUrl: process.env.EXPO_PUBLIC_API_URL });

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
