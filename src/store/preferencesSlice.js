import {createSlice} from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // 'system' follows the phone. A reportLanguage of 'app' follows `language`.
  initialState: {language: 'system', reportLanguage: 'app', theme: 'system'},
  reducers: {
    setPreferences: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {setPreferences} = preferencesSlice.actions;

export const selectPreferences = state => state.preferences;
