import { useIsFocused } from '@react-navigation/native';

// Inactive screens stay in the document, where the Tab key would still reach their controls.
function InertWhenInactive({ children }) {
  const isFocused = useIsFocused();
  return (
    <div
      inert={!isFocused}
      style={{ display: 'contents', visibility: isFocused ? undefined : 'hidden' }}
    >
      {children}
    </div>
  );
}

export default function wrapScreen({ children }) {
  return <InertWhenInactive>{children}</InertWhenInactive>;
}
