import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLibrary } from '../../context/LibraryContext';
import { draftCheckSchema } from '../../domain/schemas/library.js';

/** Drafts are secret, so they live only in this state: never in storage, an address or a cache. */
export default function useDraftCheck() {
  const library = useLibrary();
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState(null);
  const check = useMutation({ mutationFn: (texts) => library.checkDrafts(texts), gcTime: 0 });

  function changeText(nextText) {
    setText(nextText);
    setInputError(null);
  }
  function checkDrafts() {
    const lines = text.split('\n').filter((line) => line.trim() !== '');
    const { data, error } = draftCheckSchema.safeParse({ texts: lines });
    if (error) {
      setInputError(error.issues[0].message);
      return;
    }
    Keyboard.dismiss();
    check.mutate(data.texts);
  }
  return { text, changeText, inputError, checkDrafts, check };
}
