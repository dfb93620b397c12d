import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Toasts are for caregivers only, because nothing that a senior must read may disappear on a timer. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: { text: '' },
  reducers: { showToast: (_state, { payload }: PayloadAction<string>) => ({ text: payload }) },
});

export const { showToast } = toastSlice.actions;
