import {createSlice} from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    isPro: false,
    hasSubscribed: false,
    checkedAt: null,
    expiresAt: null,
  },
  reducers: {},
});

export const selectEntitlement = state => state.entitlement;
