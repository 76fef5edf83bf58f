import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 60;

export default function useDebouncedValue(value, delayMs = TYPING_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return debouncedValue;
}
