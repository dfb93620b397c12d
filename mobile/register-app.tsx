import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Services } from './services/services';
import { runBackgroundSync } from './store/background-sync';
import { createStore } from './store/store';

/** Call this at module scope of the entry file: a background launch runs the sync task without mounting a view. */
export function registerApp(services: Services): void {
  const store = createStore(services);
  services.backgroundTask.defineTask(() => store.dispatch(runBackgroundSync()));
  registerRootComponent(() => <App services={services} store={store} />);
}
