import type { User } from '@keenwell/domain/api/accounts';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect } from 'react';
import { getDeviceTimeZone } from '../services/clock';
import { networkChanged } from '../store/connection';
import { accountApi } from '../store/endpoints/account';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { startLiveUpdates } from '../store/live-updates';
import { flushOutbox } from '../store/outbox/upload';
import { useForeground } from './useForeground';
import { useInterval } from './useInterval';
import { useServices } from './useServices';

const OUTBOX_RETRY_INTERVAL_MS = 15_000;

/** Keeps the socket, the outbox and the senior's time zone current while a user is signed in. */
export function useSessionEffects({ role, timeZone }: User): void {
  const dispatch = useAppDispatch();
  const { liveConnection, backgroundTask } = useServices();
  const isLive = useAppSelector(({ connection }) => connection.isLive);
  const [updateProfile] = accountApi.useUpdateProfileMutation();

  // Every connect triggers a resync, which refetches queries, flushes the outbox and syncs the wearable.
  useEffect(() => dispatch(startLiveUpdates()), [dispatch]);
  useForeground(() => liveConnection.reconnect());
  useInterval(() => void dispatch(flushOutbox()), OUTBOX_RETRY_INTERVAL_MS);

  useEffect(() => {
    void dispatch(flushOutbox());
    void getNetworkStateAsync().then(({ isConnected }) => dispatch(networkChanged(isConnected !== false)));
    const subscription = addNetworkStateListener(({ isConnected }) => {
      dispatch(networkChanged(isConnected !== false));
      liveConnection.reconnect();
      void dispatch(flushOutbox());
    });
    return () => subscription.remove();
  }, [dispatch, liveConnection]);

  useEffect(() => {
    const deviceTimeZone = getDeviceTimeZone();
    if (isLive && deviceTimeZone && deviceTimeZone !== timeZone)
      void updateProfile({ timeZone: deviceTimeZone });
  }, [isLive, timeZone, updateProfile]);

  useEffect(() => {
    void backgroundTask.setEnabled(role === 'senior');
  }, [backgroundTask, role]);
}
