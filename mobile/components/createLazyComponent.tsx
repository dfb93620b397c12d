import { useNavigation } from '@react-navigation/native';
import { type ComponentType, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../services/http';
import { ErrorBanner } from './Banner';
import { Spinner } from './QueryView';
import { Screen } from './Screen';

/** Like `React.lazy`, but a failed download can be retried. Only the web build downloads chunks. */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  Fallback?: ComponentType<FallbackProps>,
) {
  let cached: { Component: ComponentType<Props> } | undefined;

  return function LazyComponent(props: Props) {
    const [loaded, setLoaded] = useState(cached);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (loaded || hasFailed) return;
      loadComponent().then(
        (Component) => setLoaded((cached = { Component })),
        (error: Error) => {
          setHasFailed(true);
          // Any other error is a defect in the chunk, which must not pass silently as a network failure.
          if (error.name !== 'AsyncRequireError') throw error;
        },
      );
    }, [loaded, hasFailed]);

    if (loaded) return <loaded.Component {...props} />;
    return Fallback ? <Fallback hasFailed={hasFailed} onRetry={() => setHasFailed(false)} /> : null;
  };
}

interface FallbackProps {
  hasFailed: boolean;
  onRetry: () => void;
}

function LoadingFallback({ hasFailed, onRetry }: FallbackProps) {
  return hasFailed ? <ErrorBanner error={new NetworkError()} onRetry={onRetry} /> : <Spinner />;
}

export function ScreenFallback(props: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.appName')} isTab={!navigation.canGoBack()}>
      <LoadingFallback {...props} />
    </Screen>
  );
}
