import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../i18n/resources';

/** What belongs to the phone rather than to an account, so signing out leaves it alone. */
export interface Preferences {
  language: Language | 'system';
  appearance: 'system' | 'light' | 'dark';
  haptics: boolean;
  activeOrgId: string | null;
  /** The one user for whom biometric unlock is on. */
  biometricUser: {uid: string; email: string} | null;
  /** The user ids of those who turned biometric unlock down, and aren't asked again. */
  biometricsDeclinedBy: string[];
}

const initialState: Preferences = {
  language: 'system',
  appearance: 'system',
  haptics: true,
  activeOrgId: null,
  biometricUser: null,
  biometricsDeclinedBy: [],
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    prefer: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({...state, ...payload}),
  },
});

export const {prefer} = preferencesSlice.actions;
