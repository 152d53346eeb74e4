import {createSlice} from '@reduxjs/toolkit';
import {updateEntitlement} from '../domain/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    isPro: false,
    hasSubscribed: false,
    checkedAt: null,
    expiresAt: null,
  },
  reducers: {
    receiveStatus: (state, {payload: {status, timeMs}}) =>
      updateEntitlement(state, status, new Date(timeMs)),
  },
});

export const {receiveStatus} = entitlementSlice.actions;

export const selectEntitlement = state => state.entitlement;
