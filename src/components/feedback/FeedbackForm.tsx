/** The feedback form. Every change is kept as the draft, and Send stays above the keyboard. */
import { FEEDBACK_CATEGORIES, MAX_MESSAGE_LENGTH, MIN_MESSAGE_LENGTH } from '@nearlands/contract';
import { useFormik } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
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

/** Small enough that the whole field fits between the heading and an open keyboard. */
const MESSAGE_SHARE_OF_SCREEN = 0.2;

function selectDraftHint({ feedback: { draft, draftIsStored } }: RootState): string {
  if (!draft?.message) return `At least ${MIN_MESSAGE_LENGTH} characters`;
  return draftIsStored ? 'Draft saved' : "Draft couldn't be saved";
}

export function FeedbackForm({ onQueued }: { onQueued: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const draftHint = useAppSelector(selectDraftHint);
  const [initialValues] = useState(() => dispatch(openDraft()));
  const [sendProblem, setSendProblem] = useState<Problem>();
  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const messageInput = useRef<TextInput>(null);
  const messageTop = useRef(0);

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

  /** Brings the field into view with its counter and its error. */
  function showMessage(): void {
    scroller.current?.scrollTo({ y: messageTop.current - space.sm });
  }

  function send(): void {
    showMessage();
    void form.submitForm();
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        onLayout={() => messageInput.current?.isFocused() && showMessage()}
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
        <Section
          title="Message"
          onLayout={event => (messageTop.current = event.nativeEvent.layout.y)}
        >
          <TextField
            ref={messageInput}
            label="Message"
            placeholder={CATEGORY_INFO[category].prompt}
            value={message}
            onFocus={showMessage}
            onChangeText={text => edit({ message: text })}
            limit={MAX_MESSAGE_LENGTH}
            height={Math.round(height * MESSAGE_SHARE_OF_SCREEN)}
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
