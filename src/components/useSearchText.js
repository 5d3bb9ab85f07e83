import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 300;

/** `text` follows the keyboard; `query` follows once typing pauses. */
export function useSearchText(initialText = '') {
  const [text, setText] = useState(initialText);
  const [debouncedQuery] = useDebounce(text.trim(), DEBOUNCE_MS);

  return { text, setText, query: text.trim() === '' ? '' : debouncedQuery };
}
