import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, List, ListRow, SearchField, Text } from '../../components';
import { client, useLocalQuery, useStore } from '../../stores';

const PAGE_SIZE = 50;

/** The search field and its results, from the device's own copy. */
export default function CustomerSearch({ onPick, autoFocus, flat }) {
  const { t } = useTranslation();
  const [words, setWords] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isComplete = useStore(client.copy.store, (copy) => copy.customers.complete);
  const found = useLocalQuery(['customers', words, limit], () => client.customers.search(words, limit), {
    feeds: ['customers'],
  });

  function search(text) {
    setWords(text);
    setLimit(PAGE_SIZE);
  }

  return (
    <>
      <SearchField label={t('customers.search')} value={words} onChange={search} autoFocus={autoFocus} />
      {!isComplete && <Banner tone="pending" message={t('customers.incomplete')} />}
      <List
        query={found}
        items={found.data ?? []}
        flush={flat}
        onEndReached={() => found.data?.length === limit && setLimit(limit + PAGE_SIZE)}
        empty={{ icon: 'people-outline', message: t(words ? 'common.nothingFound' : 'customers.empty') }}
        renderItem={(customer) => (
          <ListRow
            flat={flat}
            title={customer.name}
            subtitle={[customer.kana, customer.contact].filter(Boolean).join('\n')}
            trailing={<Text variant="label">{t('customers.balance', { points: customer.points })}</Text>}
            onPress={() => onPick(customer)}
          />
        )}
      />
    </>
  );
}
