import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 1500;

async function fetchState(route, body) {
  const response = await fetch(
    `/api/${route}`,
    body && {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.json();
}

/** The simulated phone's controls and notifications, and a function that changes them. */
export function usePhoneState() {
  const [state, setState] = useState(null);
  const [isOffline, setIsOffline] = useState(false);
  const [actionError, setActionError] = useState(null);

  useEffect(() => {
    async function refreshState() {
      try {
        setState(await fetchState('state'));
        setIsOffline(false);
      } catch {
        setIsOffline(true);
      }
    }
    refreshState();
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function postAction(route, body) {
    try {
      setState(await fetchState(route, body));
      setActionError(null);
    } catch (error) {
      setActionError(error.message);
    }
  }

  const errorMessage = isOffline ? 'The preview server is down.' : actionError;
  return {state, errorMessage, postAction};
}
