export default function RecoveryBoundary({ children }) {
  return children;
}
