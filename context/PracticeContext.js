export function PracticeProvider({ children }) {
  return children;
}
