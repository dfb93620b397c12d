import './i18n';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from './components/ThemeProvider';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import type { AppStore } from './store/store';

export function App({ services, store }: { services: Services; store: AppStore }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <ThemeProvider>
            <RootNavigator />
          </ThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
