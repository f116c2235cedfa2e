/** The dialog that each of the system's sheets is drawn in, and the way to open one. */
import { type ReactElement, type ReactNode, useId } from 'react';
import { createRoot } from 'react-dom/client';
import { Modal } from 'react-native';
import './sheets.css';

export interface Closable {
  onClose: () => void;
}

interface SheetProps extends Closable {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** Draws a sheet outside the app's own tree, as another app would be. Resolves when it closes. */
export function present(draw: (onClose: () => void) => ReactElement): Promise<void> {
  const root = createRoot(document.createElement('div'));
  const opener = document.activeElement;
  const app = [...document.body.children];
  const setAppInert = (inert: boolean): void =>
    app.forEach(element => element.toggleAttribute('inert', inert));

  setAppInert(true);
  return new Promise(resolve => {
    root.render(
      draw(() => {
        root.unmount();
        setAppInert(false);
        if (opener instanceof HTMLElement) opener.focus();
        // react-native-web's AppState reports "active" on this event.
        document.dispatchEvent(new Event('visibilitychange'));
        resolve();
      }),
    );
  });
}

/** A Modal, so that it takes focus and Escape from any of the app's own that is open under it. */
export function Sheet({ title, action, onClose, children }: SheetProps): ReactElement {
  const titleId = useId();
  return (
    <Modal transparent aria-labelledby={titleId} onRequestClose={onClose}>
      <div className="scrim" onClick={onClose} />
      <div className="sheet">
        <h2 className="heading" id={titleId}>
          {title}
        </h2>
        {children}
        <div className="sheet-actions">
          <button className={action ? 'button' : 'button primary'} onClick={onClose}>
            Done
          </button>
          {action}
        </div>
      </div>
    </Modal>
  );
}
