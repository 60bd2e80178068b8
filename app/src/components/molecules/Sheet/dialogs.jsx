import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useDialogs = create(() => ({ outlets: [], dialogs: [] }));
let lastKey = 0;

/** Draws `Dialog` above everything, and resolves with what it passes to its `onDone`. */
export function showDialog(Dialog, props) {
  return new Promise((resolve) => {
    const key = ++lastKey;
    function onDone(answer) {
      useDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.key !== key) }));
      resolve(answer);
    }
    useDialogs.setState(({ outlets, dialogs }) => ({ dialogs: [...dialogs, { key, Dialog, props, onDone, outlets }] }));
  });
}

/** Closes every dialog unanswered, so that none is left for the next employee. */
export const dismissDialogs = () => useDialogs.getState().dialogs.forEach((dialog) => dialog.onDone(undefined));

/** iOS presents a window only from the topmost one, so the app and each sheet have an outlet. */
export function DialogOutlet() {
  const id = useId();
  const { outlets, dialogs } = useDialogs();

  useLayoutEffect(() => {
    useDialogs.setState((state) => ({ outlets: [...state.outlets, id] }));
    return () => useDialogs.setState((state) => ({ outlets: state.outlets.filter((outlet) => outlet !== id) }));
  }, [id]);

  return dialogs
    .filter((dialog) => dialog.outlets.findLast((outlet) => outlets.includes(outlet)) === id)
    .map(({ key, Dialog, props, onDone }) => <Dialog key={key} {...props} onDone={onDone} />);
}
