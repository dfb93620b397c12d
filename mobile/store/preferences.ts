import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readJson, writeJson } from '../services/storage';
import type { TextSize } from '../theme';
import type { AppThunk } from './store';

const TEXT_SIZE_KEY = 'textSize';

const initialState: { textSize: TextSize } = { textSize: 'normal' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: { textSizeChanged: (_state, { payload }: PayloadAction<TextSize>) => ({ textSize: payload }) },
});
const { textSizeChanged } = preferencesSlice.actions;

export function loadPreferences(): AppThunk {
  return async (dispatch) => {
    dispatch(textSizeChanged((await readJson<TextSize>(TEXT_SIZE_KEY)) ?? initialState.textSize));
  };
}

export function setTextSize(textSize: TextSize): AppThunk {
  return (dispatch) => {
    dispatch(textSizeChanged(textSize));
    return writeJson(TEXT_SIZE_KEY, textSize);
  };
}
