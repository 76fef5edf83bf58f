export function NewMotionsProvider({ children }) {
  return children;
}
