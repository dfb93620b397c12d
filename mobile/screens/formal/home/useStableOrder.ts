import { useEffect, useRef, useState } from 'react';

const RELEASE_DELAY_MS = 1500;

/**
 * Keeps returning the same ids while a finger is on the list or a pointer moves over it, so that a live update cannot
 * move another senior under a tap. A change of `listKey`, such as a new filter, releases the order at once.
 */
export function useStableOrder(ids: string[], listKey: string) {
  const [frozen, setFrozen] = useState<{ ids: string[]; listKey: string }>();
  const releaseTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isFrozen = frozen?.listKey === listKey;
  useEffect(() => () => clearTimeout(releaseTimer.current), []);

  function freezeOrder() {
    clearTimeout(releaseTimer.current);
    if (!isFrozen && ids.length > 0) setFrozen({ ids, listKey });
  }

  function freezeOrderBriefly() {
    freezeOrder();
    releaseTimer.current = setTimeout(() => setFrozen(undefined), RELEASE_DELAY_MS);
  }

  return {
    displayedIds: isFrozen ? frozen.ids : ids,
    interactionHandlers: {
      onTouchStart: freezeOrder,
      onTouchEnd: freezeOrderBriefly,
      onTouchCancel: freezeOrderBriefly,
      onPointerMove: freezeOrderBriefly,
    },
  };
}
