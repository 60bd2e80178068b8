import { valueOfPieces } from '@pos/domain/cashEvents';
import { countSheet } from '@pos/domain/documents/countSheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, useLeaveGuard } from '../../../components';
import { useDocuments } from '../../../features/documents';
import { formatDay } from '../../../locales';
import { haptics, toast } from '../../../platform';
import { client } from '../../../stores';
import SettleQuestion from './SettleQuestion';

/** The count being typed, and the check or settlement made from it. `sheet` is the result on show. */
export function useCount() {
  const { t } = useTranslation();
  const documents = useDocuments();
  const [pieces, setPieces] = useState({});
  const [checkedPieces, setCheckedPieces] = useState(null);
  const [shown, show] = useState(null);
  const [isBusy, setBusy] = useState(false);
  useLeaveGuard(valueOfPieces(pieces) > 0 && pieces !== checkedPieces);

  const paperOf = ({ body, context }) => countSheet(body, documents.context({ employeeName: context.employeeName }));

  const issuing = (record) => async () => {
    setBusy(true);
    const entry = await record().catch(toast.error);
    setBusy(false);
    if (!entry) return;
    haptics.success();
    show(entry);
    documents.print(paperOf(entry));
  };

  // The count stays after a check, since a settlement often follows one.
  async function check() {
    const entry = await client.till.check(pieces);
    setCheckedPieces(pieces);
    return entry;
  }

  async function settle() {
    const { till } = client;
    till.requireSettleable();
    const { expected } = await till.period();
    const agreed = await confirm({
      title: t('cash.settleQuestion', { day: formatDay(till.status().closingDay) }),
      message: <SettleQuestion expected={expected} counted={valueOfPieces(pieces)} />,
      confirmLabel: t('cash.settleNow'),
      danger: true,
    });
    if (!agreed) return null;
    const entry = await till.settle(pieces);
    setPieces({});
    return entry;
  }

  const sheet = shown && { title: t(`cash.sheets.${shown.kind}`), document: paperOf(shown) };
  return { pieces, setPieces, isBusy, sheet, show, check: issuing(check), settle: issuing(settle) };
}
