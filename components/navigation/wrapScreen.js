// Phones detach an inactive screen themselves; the web twin has to disable it.
export default function wrapScreen({ children }) {
  return children;
}
