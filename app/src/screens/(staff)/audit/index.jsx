import { groupBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, List, ListRow, Row, Screen, Text } from '../../../components';
import { storeNames } from '../../../features/masters/options';
import { useRoles } from '../../../features/masters/useRoles';
import { formatDateTime } from '../../../locales';
import { useApiList, useMasters, useSession } from '../../../stores';
import { describeChanges } from './describe';
import EntrySheet from './EntrySheet';
import Filters, { SUBJECT_ICONS } from './Filters';

const LINES_IN_A_ROW = 3;

/** A price set for an area leaves an entry in each of its stores, and reads as one. */
function acrossStores(entries) {
  const alike = groupBy(entries, ({ at, employeeId, subjectId, changes }) =>
    JSON.stringify([at, employeeId, subjectId, changes]),
  );
  return Object.values(alike).map((same) => ({ ...same[0], storeIds: same.map((entry) => entry.storeId) }));
}

export default function Audit() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ subjectId: useLocalSearchParams().subjectId });
  const [isFiltering, setFiltering] = useState(false);
  const [opened, setOpened] = useState(null);
  const { isChain } = useSession();
  const entries = useApiList('/audit', filters);
  const masters = { ...useMasters(), ...useRoles() };
  const filterCount = Object.values(filters).filter(Boolean).length;

  function inWords(entry) {
    const subject = t(`audit.subjects.${entry.subject}`, { defaultValue: entry.subject });
    const place = isChain && storeNames(masters.stores, entry.storeIds);
    return {
      ...entry,
      title:
        !entry.label || entry.label === entry.subjectId ? subject : t('audit.titled', { subject, label: entry.label }),
      icon: SUBJECT_ICONS[entry.subject] ?? 'create',
      origin: [formatDateTime(entry.at), entry.employeeName, place].filter(Boolean).join(' · '),
      lines: describeChanges(entry, masters),
    };
  }

  function renderRow(raw) {
    const entry = inWords(raw);
    return (
      <ListRow
        icon={entry.icon}
        title={entry.title}
        subtitle={entry.origin}
        stripe={entry.subject === 'pin-clash' && 'pending'}
        onPress={() => setOpened(entry)}
      >
        {entry.lines.length > 0 && (
          <Column gap="xs">
            {entry.lines.slice(0, LINES_IN_A_ROW).map(({ label, text }) => (
              <Text key={label} numberOfLines={2}>
                <Text color="caption">{`${label}  `}</Text>
                {text}
              </Text>
            ))}
          </Column>
        )}
      </ListRow>
    );
  }

  function narrow(chosen) {
    setFilters(chosen);
    setOpened(null);
  }

  return (
    <Screen title={t('audit.title')} scroll={false}>
      <Row wrap>
        <Button
          variant="secondary"
          icon="funnel"
          label={filterCount > 0 ? t('audit.filtered', { number: filterCount }) : t('audit.filter')}
          onPress={() => setFiltering(true)}
        />
        {filterCount > 0 && <Button variant="ghost" label={t('audit.showAll')} onPress={() => setFilters({})} />}
      </Row>
      <List
        query={entries}
        items={acrossStores(entries.items)}
        renderItem={renderRow}
        empty={filterCount > 0 ? { icon: 'search-outline' } : { icon: 'footsteps-outline', message: t('audit.empty') }}
      />
      {isFiltering && <Filters filters={filters} onChange={setFilters} onClose={() => setFiltering(false)} />}
      {opened && <EntrySheet entry={opened} onFilter={narrow} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
