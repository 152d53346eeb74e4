import {createContext, useContext, useEffect, useState} from 'react';

// Android's double-tap timeout.
const DOUBLE_TAP_TIMEOUT_MS = 300;

const TapBlockContext = createContext(false);

export function useIsTapBlocked() {
  return useContext(TapBlockContext);
}

/**
 * Disables its buttons briefly after it mounts and after `contentKey` changes, so
 * that the second tap of a double tap cannot press what the first one revealed.
 */
export function DoubleTapGuard({contentKey, children}) {
  const [enabledContent, setEnabledContent] = useState(null);
  const isBlocked = !enabledContent || enabledContent.key !== contentKey;

  useEffect(() => {
    const timer = setTimeout(
      () => setEnabledContent({key: contentKey}),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [contentKey]);

  return <TapBlockContext value={isBlocked}>{children}</TapBlockContext>;
}
