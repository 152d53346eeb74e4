import {createContext, useContext} from 'react';

/** Holds `{adapters, services}`. */
export const AppContext = createContext(null);

export function useAdapters() {
  return useContext(AppContext).adapters;
}

export function useServices() {
  return useContext(AppContext).services;
}
