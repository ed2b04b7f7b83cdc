import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useOverlays } from '../hooks/useOverlays';
import DialogCard from './DialogCard';

/**
 * Shows a DialogCard above the whole app while mounted. It is not a native Modal, because iOS
 * cannot present a dialog, picker or share sheet while another Modal is closing.
 * `children` render outside the screen, so they cannot use its navigation or form context.
 * They also update one commit late, so a text input must own its value, as FormTextField does.
 */
const Dialog = (cardProps) => {
  const id = useId();
  const { setDialog } = useOverlays();

  useLayoutEffect(() => setDialog(id, <DialogCard {...cardProps} />));
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setDialog(id, null);
  }, [id, setDialog]);

  return null;
};

export default Dialog;
