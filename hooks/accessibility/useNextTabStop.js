/** Phones move a hardware keyboard's focus by direction; the web twin has only the Tab order. */
export default function useNextTabStop() {}
