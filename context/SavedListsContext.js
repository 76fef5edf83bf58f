export function SavedListsProvider({ children }) {
  return children;
}
