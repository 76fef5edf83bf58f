import { useEffect, useState } from 'react';

/**
 * On unmount, focuses the element that had the focus before the first render. The Modal of
 * react-native-web records that element too late when its content has `autoFocus`.
 */
export default function useFocusRestoration() {
  const [previousElement] = useState(() => document.activeElement);
  useEffect(() => () => previousElement.focus(), [previousElement]);
}
