import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useLibrary } from '../../../context/LibraryContext';
import { createSeed, shuffleFirst } from '../../../domain/catalogue/shuffle.js';

async function fetchSample(library, filters, seed) {
  try {
    return await library.sampleMotions({ ...filters, seed, page: 1 });
  } catch {
    // A new seed is never in the page cache, but the first page of a search may be.
    const { items } = await library.searchMotions({ ...filters, page: 1 });
    return { items: shuffleFirst(items, items.length, seed), total: items.length };
  }
}

/** Draws motions that match `filters`, one at a time from a sampled page. */
export default function useRandomMotion(filters, isEnabled) {
  const library = useLibrary();
  const [{ seed, index }, setDraw] = useState(() => ({ seed: createSeed(), index: 0 }));
  const query = useQuery({
    queryKey: ['practiceSample', filters, seed],
    queryFn: () => fetchSample(library, filters, seed),
    enabled: isEnabled,
    // A refetch could replace the motion that the user is reading.
    staleTime: Infinity,
  });
  const { items = [], total = 0 } = query.data ?? {};

  function drawAnother() {
    const needsNewSample = index + 1 >= items.length && total > items.length;
    setDraw(needsNewSample ? { seed: createSeed(), index: 0 } : { seed, index: index + 1 });
  }
  return { query, motion: items[index % items.length], hasAnother: total > 1, drawAnother };
}
