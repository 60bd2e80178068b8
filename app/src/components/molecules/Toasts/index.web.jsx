import { createPortal } from 'react-dom';
import ToastOutlet from './ToastOutlet';

const ABOVE_SHEETS = { position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10000, pointerEvents: 'none' };

export default function Toasts({ inSheet }) {
  if (inSheet) return null;
  return createPortal(
    <div className="toasts" style={ABOVE_SHEETS}>
      <ToastOutlet />
    </div>,
    document.body,
  );
}
