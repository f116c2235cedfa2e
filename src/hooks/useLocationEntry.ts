/** The text in Find's location box, its suggestions, and choosing one. */
import type { Suggestion } from '@nearlands/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { searchFrom } from '../store/search/thunks';
import { useAppDispatch } from './useStore';
import { type Suggestions, useSuggestions } from './useSuggestions';

interface LocationEntry {
  text: string;
  setText: (text: string) => void;
  suggestions: Suggestions;
  choose: (suggestion: Suggestion) => void;
  /** Takes the best suggestion, as soon as there is one. */
  submit: () => void;
}

const EMPTY = { text: '', isSubmitted: false };

export function useLocationEntry(): LocationEntry {
  const dispatch = useAppDispatch();
  const [{ text, isSubmitted }, setEntry] = useState(EMPTY);
  const suggestions = useSuggestions(text);
  const best = isSubmitted && suggestions.status === 'ready' ? suggestions.list[0] : undefined;
  const hasText = text !== '';

  const choose = useCallback(
    (suggestion: Suggestion) => {
      Keyboard.dismiss();
      setEntry(EMPTY);
      void dispatch(searchFrom({ kind: 'entered', ...suggestion }));
    },
    [dispatch],
  );

  useEffect(() => {
    if (best) choose(best);
  }, [best, choose]);

  // Suggestions cover the results, so Back or leaving the screen closes them.
  useFocusEffect(
    useCallback(() => {
      if (!hasText) return undefined;
      const close = (): boolean => {
        setEntry(EMPTY);
        return true;
      };
      const back =
        Platform.OS === 'android'
          ? BackHandler.addEventListener('hardwareBackPress', close)
          : undefined;
      return () => {
        back?.remove();
        close();
      };
    }, [hasText]),
  );

  return {
    text,
    setText: typed => setEntry({ text: typed, isSubmitted: false }),
    suggestions,
    choose,
    submit: () => setEntry({ text, isSubmitted: true }),
  };
}
