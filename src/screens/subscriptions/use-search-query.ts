import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

interface SearchQuery {
  /** What the field shows. */
  text: string;
  /** The trimmed `text`, once typing has paused. Clearing takes effect at once. */
  query: string;
  changeText: (text: string) => void;
}

const DEBOUNCE_MS = 200;

export function useSearchQuery(): SearchQuery {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [setQueryDebounced] = useState(() => debounce(setQuery, DEBOUNCE_MS));

  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

  function changeText(newText: string): void {
    setText(newText);
    setQueryDebounced(newText.trim());
    if (newText === '') setQueryDebounced.flush();
  }

  return { text, query, changeText };
}
