import { getApiUrl } from './api-url';
import { type Auth, createAuth } from './auth';
import { backgroundTask } from './background-task/background-task';
import type { BackgroundTask } from './background-task/types';
import { createDataClient, type DataClient } from './data-client';
import { healthStore } from './health/health-store';
import type { HealthStore } from './health/types';
import { createLiveConnection, type LiveConnection } from './live-connection';
import { localNotifier } from './local-notifier/local-notifier';
import type { LocalNotifier } from './local-notifier/types';
import { type LocationProvider, locationProvider } from './location';
import { tokenStorage } from './token-storage/token-storage';

/** The dependencies that an entry point injects into the app. */
export interface Services {
  apiUrl: string;
  auth: Auth;
  dataClient: DataClient;
  liveConnection: LiveConnection;
  healthStore: HealthStore;
  backgroundTask: BackgroundTask;
  localNotifier: LocalNotifier;
  locationProvider: LocationProvider;
}

export function createServices(): Services {
  const apiUrl = getApiUrl().replace(/\/+$/, '');
  const auth = createAuth(apiUrl, tokenStorage);
  return {
    apiUrl,
    auth,
    dataClient: createDataClient(apiUrl, auth),
    liveConnection: createLiveConnection(apiUrl, auth),
    healthStore,
    backgroundTask,
    localNotifier,
    locationProvider,
  };
}
