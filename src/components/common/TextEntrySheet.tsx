/** A sheet that edits one piece of text, and asks before it throws a change away. */
import { useFormik } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import type { Problem } from '../../store/types';
import { space } from '../../theme';
import { Button } from './Button';
import { LinkButton } from './LinkButton';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  label: string;
  placeholder: string;
  initialText: string;
  limit: number;
  height?: number;
  hint?: string;
  check: (text: string) => Problem;
  onSave: (text: string) => Promise<Problem>;
  /** Deletes the thing that is being edited. */
  removal?: { label: string; onPress: () => void };
  onClose: () => void;
}

export function TextEntrySheet({
  title,
  initialText,
  check,
  onSave,
  removal,
  onClose,
  ...field
}: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const [isAsking, setAsking] = useState(false);
  const form = useFormik({
    initialValues: { text: initialText },
    validate: ({ text }) => {
      const problem = check(text);
      return problem ? { text: problem } : {};
    },
    onSubmit: async ({ text }, { setFieldError }) => {
      const problem = await onSave(text);
      if (problem) setFieldError('text', problem);
      else onClose();
    },
  });

  const leave = (): void => (form.dirty ? setAsking(true) : onClose());
  const save = (): void => void (form.isSubmitting || form.submitForm());

  const buttons = isAsking ? (
    <>
      <Button grow={1} kind="outlined" label="Keep editing" onPress={() => setAsking(false)} />
      <Button grow={1} kind="danger" label="Discard" onPress={onClose} />
    </>
  ) : (
    <>
      <Button grow={1} kind="outlined" label="Cancel" onPress={leave} />
      <Button grow={1} label="Save" onPress={save} />
    </>
  );

  return (
    <Sheet
      title={isAsking ? 'Discard what you typed?' : title}
      onClose={leave}
      onShown={() => input.current?.focus()}
      buttons={buttons}
    >
      <TextField
        {...field}
        ref={input}
        value={form.values.text}
        onChangeText={text => {
          setAsking(false);
          void form.setFieldValue('text', text);
        }}
        onSubmitEditing={field.height ? undefined : save}
        problem={form.errors.text}
        wasSubmitted={form.submitCount > 0}
      />
      {removal && (
        <View style={styles.removal}>
          <LinkButton
            icon="trash-can-outline"
            label={removal.label}
            onPress={() => {
              removal.onPress();
              onClose();
            }}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  removal: { alignItems: 'flex-start', marginTop: -space.md },
});
