/** On phones, the system restores the focus after a modal closes. */
export default function useFocusRestoration() {}
