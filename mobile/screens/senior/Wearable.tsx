import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { ConfirmButton } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useForeground } from '../../hooks/useForeground';
import { useServices } from '../../hooks/useServices';
import { formatShortDate } from '../../i18n/dates';
import type { HealthAvailability } from '../../services/health/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { connectWearable, disconnectWearable, syncWearable } from '../../store/wearable';
import { useLastSyncText } from './useLastSyncText';
import { WearableDays } from './WearableDays';

export function Wearable() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { healthStore } = useServices();
  const { isConnected, isDenied } = useAppSelector(({ wearable }) => wearable);
  const [availability, setAvailability] = useState<HealthAvailability>();
  const checkAvailability = useCallback(
    () => void healthStore.getAvailability().then(setAvailability),
    [healthStore],
  );
  useEffect(checkAvailability, [checkAvailability]);
  useForeground(checkAvailability);

  return (
    <Screen title={t('titles.Wearable')} onRefresh={() => dispatch(syncWearable())}>
      {availability && availability !== 'available' && (
        <Banner message={t(`wearable.unavailable.${availability}`)}>
          {availability === 'not_installed' && <HealthSettingsButton label={t('wearable.install')} />}
        </Banner>
      )}
      {availability === 'available' && (isConnected ? <SyncCard /> : <ConnectCard />)}
      {!isDenied && <WearableDays />}
      {isConnected && (
        <ConfirmButton
          label={t('wearable.disconnect')}
          title={t('wearable.disconnectTitle')}
          message={t('wearable.disconnectMessage')}
          confirmLabel={t('wearable.disconnect')}
          onConfirm={() => dispatch(disconnectWearable())}
        />
      )}
    </Screen>
  );
}

function HealthSettingsButton({ label }: { label: string }) {
  const { healthStore } = useServices();
  const opening = useAction(() => healthStore.openSettings());
  return <Button variant="secondary" icon="settings" label={label} onPress={opening.run} />;
}

function ConnectCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const connection = useAction(() => dispatch(connectWearable()));
  return (
    <Card>
      <CardHeader icon="watch" tone="good" title={t('wearable.connectTitle')} />
      <Text>{t('wearable.connectExplanation', { source: useServices().healthStore.source })}</Text>
      <ErrorBanner error={connection.error} />
      <Button label={t('wearable.connect')} isBusy={connection.isRunning} onPress={connection.run} />
    </Card>
  );
}

function SyncCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { source } = useServices().healthStore;
  const syncText = useLastSyncText();
  const { isDenied, deniedMetrics, isSyncing, failure, rejectedDays } = useAppSelector(
    ({ wearable }) => wearable,
  );
  const settingsButton = <HealthSettingsButton label={t('common.openSettings')} />;
  return (
    <>
      {isDenied && (
        <Banner
          tone="concern"
          title={t('wearable.deniedTitle')}
          message={t(Platform.OS === 'ios' ? 'wearable.deniedOnIos' : 'wearable.denied')}
        >
          {settingsButton}
        </Banner>
      )}
      {!isDenied && deniedMetrics.length > 0 && (
        <Banner
          tone="watch"
          title={t('wearable.partlyAllowedTitle')}
          message={t('wearable.partlyAllowed', {
            metrics: deniedMetrics.map((metric) => t(`metrics.${metric}`)).join(', '),
          })}
        >
          {settingsButton}
        </Banner>
      )}
      {failure && <Banner tone="watch" message={t(`wearable.failures.${failure}`)} />}
      {rejectedDays.map(({ date, message }) => (
        <Banner
          key={date}
          tone="watch"
          title={t('wearable.rejectedDay', { date: formatShortDate(date) })}
          message={message}
        />
      ))}
      <Card>
        <CardHeader icon="watch" tone="good" title={source} subtitle={isDenied ? undefined : syncText} />
        <Button
          variant="secondary"
          icon="sync"
          label={t('wearable.syncNow')}
          isBusy={isSyncing}
          onPress={() => void dispatch(syncWearable())}
        />
      </Card>
    </>
  );
}
