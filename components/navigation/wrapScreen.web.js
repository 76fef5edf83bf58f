import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

// Inactive screens stay in the document, where the Tab key would still reach their controls.
function FocusScope({ children }) {
  const isActive = useIsFocused();
  const lastControlRef = useRef(null);

  function rememberControl({ currentTarget, target }) {
    // React also bubbles focus events out of a modal's portal.
    if (!currentTarget.contains(target)) return;
    // Refocusing a text field would open the on-screen keyboard.
    lastControlRef.current = target.matches(':focus-visible:not(input, textarea)') ? target : null;
  }

  // Going back returns the focus to the control that opened the other screen.
  useEffect(() => {
    const isFocusLost = document.activeElement.matches('body, [inert] *');
    if (isActive && isFocusLost) lastControlRef.current?.focus({ preventScroll: true });
  }, [isActive]);

  return (
    <div
      inert={!isActive}
      onFocus={rememberControl}
      style={{ display: 'contents', visibility: isActive ? undefined : 'hidden' }}
    >
      {children}
    </div>
  );
}

export default function wrapScreen({ children }) {
  return <FocusScope>{children}</FocusScope>;
}
