import { useEffect } from 'react';

/**
 * Inserts the element in `ref` into the Tab order at the current focus, once for each `resetKey`.
 * The focus then resumes at the element that the Tab key would have reached.
 */
export default function useNextTabStop(ref, resetKey) {
  useEffect(() => {
    const element = ref.current;
    let nextElement = null;

    function takeFocus({ key, target }) {
      if (key !== 'Tab') return;
      document.removeEventListener('keyup', takeFocus);
      if (target !== element) nextElement = target;
      element.focus();
    }
    function resumeTabOrder(event) {
      if (event.key !== 'Tab' || !nextElement) return;
      event.preventDefault();
      nextElement.focus();
      nextElement = null;
    }

    document.addEventListener('keyup', takeFocus);
    element.addEventListener('keydown', resumeTabOrder);
    return () => {
      document.removeEventListener('keyup', takeFocus);
      element.removeEventListener('keydown', resumeTabOrder);
      if (document.activeElement === document.body) nextElement?.focus();
    };
  }, [ref, resetKey]);
}
