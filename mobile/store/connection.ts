import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectionStatus = 'live' | 'reconnecting' | 'offline';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isLive: false },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    liveChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLive = payload;
    },
  },
  selectors: {
    selectConnectionStatus({ hasNetwork, isLive }): ConnectionStatus {
      if (isLive) return 'live';
      return hasNetwork ? 'reconnecting' : 'offline';
    },
  },
});

export const { networkChanged, liveChanged } = connectionSlice.actions;
export const { selectConnectionStatus } = connectionSlice.selectors;
