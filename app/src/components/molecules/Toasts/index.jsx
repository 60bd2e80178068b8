import { useEffect } from 'react';
import { repeatToast } from '../../../platform/toast';
import ToastOutlet from './ToastOutlet';

/** On a phone each sheet is a window above the app, so each draws the toasts while it is open. */
export default function Toasts({ inSheet }) {
  useEffect(() => (inSheet ? repeatToast : undefined), [inSheet]);
  return <ToastOutlet />;
}
