import { t } from '../../../locales';
import { useKeys } from '../../../scanning/useKeys';
import Button from '../../atoms/Button';
import Row from '../../atoms/Row';
import Text from '../../atoms/Text';
import { showDialog } from '../Sheet/dialogs';
import SheetWindow from '../Sheet/SheetWindow';

function Confirm({ title, message, confirmLabel = t('common.ok'), cancelLabel = t('common.cancel'), danger, onDone }) {
  // Enter never agrees to something destructive.
  useKeys((key) => {
    if (key === 'Enter' && !danger) onDone(true);
    return key === 'Enter';
  });

  const buttons = (
    <Row wrap>
      <Button grow variant="secondary" label={cancelLabel} onPress={() => onDone(false)} />
      <Button grow variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onDone(true)} />
    </Row>
  );
  return (
    <SheetWindow title={title} width="narrow" onClose={() => onDone(false)} footer={buttons}>
      {typeof message === 'string' ? <Text>{message}</Text> : message}
    </SheetWindow>
  );
}

/** Asks `{title, message, confirmLabel, cancelLabel, danger}`, and resolves to true or false. */
export const confirm = async (question) => Boolean(await showDialog(Confirm, question));

export const confirmDiscard = () =>
  confirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });
