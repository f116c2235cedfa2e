/** Asks before something is destroyed. */
import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  function confirm(): void {
    onConfirm();
    onClose();
  }
  const buttons = (
    <>
      <Button grow={1} kind="outlined" label="Cancel" onPress={onClose} />
      <Button grow={1} kind="danger" label={confirmLabel} onPress={confirm} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} buttons={buttons}>
      <AppText color={colors.softInk}>{body}</AppText>
    </Sheet>
  );
}
