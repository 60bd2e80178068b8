import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../../components';
import { client, useApiQuery, useSession } from '../../../../stores';
import Permitted from '../Permitted';
import YearForm from './YearForm';

function Year() {
  const { t } = useTranslation();
  const { store } = useSession();
  const [{ storeId, year }, setShown] = useState({
    storeId: store.id,
    year: Number(client.records.today().slice(0, 4)),
  });
  const budgets = useApiQuery(
    '/masters/budgets',
    { storeId, from: `${year}-01`, to: `${year}-12` },
    // The form keeps what it opens with, so it must never open with another year's or an earlier visit's.
    { placeholderData: undefined, gcTime: 0 },
  );
  if (budgets.data) {
    return (
      <YearForm key={`${storeId} ${year}`} {...{ storeId, year }} budgets={budgets.data.items} onShow={setShown} />
    );
  }
  return (
    <Screen title={t('masters.budgets.title')}>
      <QueryState query={budgets} />
    </Screen>
  );
}

export default function Budgets() {
  return (
    <Permitted kind="budgets">
      <Year />
    </Permitted>
  );
}
