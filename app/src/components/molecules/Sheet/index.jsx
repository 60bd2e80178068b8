import { confirmDiscard } from '../Confirm';
import SheetWindow from './SheetWindow';

/** A modal dialog. When `dirty`, it asks before it closes. */
export default function Sheet({ open = true, dirty, onClose, ...rest }) {
  if (!open) return null;

  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return <SheetWindow onClose={onClose && close} {...rest} />;
}
