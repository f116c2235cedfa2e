/** Location suggestions for typed text, after 2 characters and a 300 ms pause. */
import {
  MAX_SUGGEST_LENGTH,
  MIN_SUGGEST_LENGTH,
  type Suggestion,
  textLength,
} from '@nearlands/contract';
import { useEffect, useState } from 'react';
import { SUGGEST_DEBOUNCE_MS } from '../config';
import { selectConnected } from '../store/lifecycle';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

export interface Suggestions {
  status: 'tooShort' | 'loading' | 'ready' | 'failed';
  /** While loading, those of the text before. */
  list: Suggestion[];
  retry: () => void;
}

export function useSuggestions(typed: string): Suggestions {
  const { backend } = useServices();
  const connected = useAppSelector(selectConnected);
  const [answer, setAnswer] = useState<{ text: string; list: Suggestion[] | null }>();
  const [retries, setRetries] = useState(0);
  const text = typed.trim();
  const isTooShort = textLength(text) < MIN_SUGGEST_LENGTH;
  const isTooLong = text.length > MAX_SUGGEST_LENGTH;

  useEffect(() => {
    if (isTooShort || isTooLong) return setAnswer(undefined);
    const request = new AbortController();
    async function ask(): Promise<void> {
      const list = await backend.suggestLocations(text, request.signal).catch(() => null);
      if (!request.signal.aborted) setAnswer({ text, list });
    }
    const timer = setTimeout(() => void ask(), SUGGEST_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [backend, text, isTooShort, isTooLong, connected, retries]);

  function retry(): void {
    setAnswer(undefined);
    setRetries(retries + 1);
  }

  if (isTooShort) return { status: 'tooShort', list: [], retry };
  if (isTooLong) return { status: 'ready', list: [], retry };
  if (answer?.text !== text) return { status: 'loading', list: answer?.list ?? [], retry };
  return { status: answer.list ? 'ready' : 'failed', list: answer.list ?? [], retry };
}
