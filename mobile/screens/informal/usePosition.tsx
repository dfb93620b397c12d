import type { Position } from '@keenwell/domain/matching/distance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import type { PositionResult } from '../../services/location';

/** `requestPosition` returns `undefined` when there is no position, and `banner` then explains why. */
export function usePosition() {
  const { t } = useTranslation();
  const { locationProvider } = useServices();
  const [status, setStatus] = useState<PositionResult['status']>('found');

  async function requestPosition(): Promise<Position | undefined> {
    const result = await locationProvider.getPosition();
    setStatus(result.status);
    return result.status === 'found' ? result.position : undefined;
  }

  // A web page cannot open the browser's settings, so the message describes the steps instead.
  const isBrowser = Platform.OS === 'web';
  const banners = {
    found: null,
    unavailable: <Banner tone="watch" message={t('matching.locationUnavailable')} />,
    denied: (
      <Banner
        tone="concern"
        title={t('matching.locationDeniedTitle')}
        message={t(isBrowser ? 'matching.locationDeniedInBrowser' : 'matching.locationDenied')}
      >
        {!isBrowser && (
          <Button
            variant="secondary"
            icon="settings"
            label={t('common.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        )}
      </Banner>
    ),
  };
  return { requestPosition, banner: banners[status] };
}
