import { useState } from 'react';

const PAGE_SIZE = 25;

/** Bounds how much of a list inside a ScrollView is rendered until the player asks for more. */
export function usePagedItems<Item>(items: readonly Item[], initialCount: number) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return {
    visibleItems: items.slice(0, visibleCount),
    hasMore: items.length > visibleCount,
    showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}
