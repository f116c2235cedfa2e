/** The feedback form. Every change is kept as the draft, and Send stays above the keyboard. */
import { FEEDBACK_CATEGORIES, MAX_MESSAGE_LENGTH, MIN_MESSAGE_LENGTH } from '@nearlands/contract';
import { useFormik } from 'formik';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  type TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { CATEGORY_INFO } from '../../data/feedbackCategories';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { keepDraft, messageProblem, openDraft, queueDraft } from '../../store/feedback/draft';
import type { Problem, RootState } from '../../store/types';
import { colors, space, surfaces } from '../../theme';
import type { FeedbackDraft } from '../../types/feedback';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProblemText } from '../common/ProblemText';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { Tile, TileGrid } from '../common/Tile';
import { RelatedPlaceField } from './RelatedPlaceField';

const MESSAGE_SHARE_OF_SCREEN = 0.2;
/** Two lines of text and the input's padding. */
const MIN_MESSAGE_HEIGHT = 64;
/** The row under the input that holds the counter and the error, with its margins. */
const COUNTER_ROW_HEIGHT = 36;

function selectDraftHint({ feedback: { draft, draftIsStored } }: RootState): string {
  if (!draft?.message) return `At least ${MIN_MESSAGE_LENGTH} characters`;
  return draftIsStored ? 'Draft saved' : "Draft couldn't be saved";
}

export function FeedbackForm({ onQueued }: { onQueued: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const draftHint = useAppSelector(selectDraftHint);
  const [initialValues] = useState(() => dispatch(openDraft()));
  const [sendProblem, setSendProblem] = useState<Problem>();
  const { height: windowHeight } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(windowHeight);
  const [messageLayout, setMessageLayout] = useState({ y: 0, height: 0 });
  const scroller = useRef<ScrollView>(null);
  const messageInput = useRef<TextInput>(null);

  const form = useFormik<FeedbackDraft>({
    initialValues,
    validate: ({ message }) => {
      const problem = messageProblem(message);
      return problem ? { message: problem } : {};
    },
    onSubmit: async draft => {
      const problem = await dispatch(queueDraft(draft));
      setSendProblem(problem);
      if (problem) return;
      Keyboard.dismiss();
      onQueued();
    },
  });
  const { category, message, place } = form.values;

  function edit(change: Partial<FeedbackDraft>): void {
    const draft = { ...form.values, ...change };
    void form.setValues(draft);
    void dispatch(keepDraft(draft));
  }

  // The keyboard shrinks the viewport, on a small phone to about 100 points.
  const messageHeight = Math.min(
    Math.round(windowHeight * MESSAGE_SHARE_OF_SCREEN),
    Math.max(MIN_MESSAGE_HEIGHT, viewportHeight - COUNTER_ROW_HEIGHT),
  );

  /** If the section is taller than the viewport, its bottom, which holds the error, stays visible. */
  const scrollToMessage = useCallback(() => {
    const topOffset = messageLayout.y - space.sm;
    const bottomOffset = messageLayout.y + messageLayout.height + space.sm - viewportHeight;
    scroller.current?.scrollTo({ y: Math.max(topOffset, bottomOffset) });
  }, [messageLayout, viewportHeight]);

  useEffect(() => {
    if (messageInput.current?.isFocused()) scrollToMessage();
  }, [scrollToMessage]);

  function send(): void {
    scrollToMessage();
    void form.submitForm();
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={surfaces.page}
      >
        <Section title="What is it about?">
          <TileGrid role="radiogroup" label="Category">
            {FEEDBACK_CATEGORIES.map(code => (
              <Tile
                key={code}
                role="radio"
                icon={CATEGORY_INFO[code].icon}
                label={CATEGORY_INFO[code].label}
                isChosen={code === category}
                onPress={() => edit({ category: code })}
              />
            ))}
          </TileGrid>
        </Section>
        <Section title="Message" onLayout={event => setMessageLayout(event.nativeEvent.layout)}>
          <TextField
            ref={messageInput}
            label="Message"
            placeholder={CATEGORY_INFO[category].prompt}
            value={message}
            onFocus={scrollToMessage}
            onChangeText={text => edit({ message: text })}
            limit={MAX_MESSAGE_LENGTH}
            height={messageHeight}
            hint={draftHint}
            problem={form.errors.message}
            wasSubmitted={form.submitCount > 0}
          />
        </Section>
        <Section title="Related place (optional)">
          <RelatedPlaceField place={place} onChange={chosen => edit({ place: chosen })} />
        </Section>
      </ScrollView>
      <View style={styles.footer}>
        {sendProblem && <ProblemText message={sendProblem} />}
        <Button label="Send" icon="send" onPress={send} />
        <AppText
          variant="small"
          color={colors.softInk}
          maxFontSizeMultiplier={1.3}
          style={styles.promise}
        >
          Anonymous. Only what you see here is sent.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  promise: { textAlign: 'center' },
});
