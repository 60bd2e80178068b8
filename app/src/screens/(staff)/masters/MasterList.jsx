import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Grid, Icon, List, ListRow, Pills, Screen, SearchField } from '../../../components';
import StorePicker from '../../../features/stores/StorePicker';
import { useApiList, useCan, useDebounced, useMasters, useSession } from '../../../stores';
import MasterSheet from './MasterSheet';
import { entryOf } from './menu';
import { wordingOf } from './wording';

/** The one list of masters, with its form. See kinds/all.js for a `description`. */
export default function MasterList({ description, firstStoreId = null }) {
  const { kind, byStore, row, mayAdd, mayEdit, Details, Created } = description;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState('active');
  const [storeId, setStoreId] = useState(firstStoreId);
  const [opened, setOpened] = useState(null);
  const can = useCan();
  const context = { ...useMasters(), ...useSession(), ...description.useLookups(), can, storeId };
  const q = useDebounced(search.trim());
  const masters = useApiList(`/masters/${kind}`, { q, status, storeId }, { topics: ['masters'] });

  const words = wordingOf(kind);
  const { icon } = entryOf(kind);
  const close = () => setOpened(null);
  const edit = (master) => setOpened({ view: 'form', master });
  const show = (master) => setOpened({ view: 'details', master });
  const add = can(description.edit) && mayAdd(context) && { icon: 'add', label: words('add'), onPress: () => edit() };
  const isFiltered = Boolean(q) || status !== 'active';

  function renderRow(master) {
    const pressing = mayEdit(master, context)
      ? { onPress: () => (Details ? show : edit)(master) }
      : { trailing: <Icon name="lock-closed-outline" size={20} color="caption" /> };
    return <ListRow icon={icon} title={master.name} {...row(master, context)} {...pressing} />;
  }

  return (
    <Screen title={words('title')} scroll={false} footer={add && <Button size="large" {...add} />}>
      <Grid fill minWidth={260} gap="sm">
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        {byStore && context.isChain && (
          <StorePicker hideLabel noneLabel={t('common.allStores')} value={storeId} onChange={setStoreId} />
        )}
      </Grid>
      <Pills
        filter
        label={t('common.status')}
        options={['active', 'retired'].map((value) => ({ value, label: words(value) }))}
        value={status}
        onChange={setStatus}
      />
      <List
        query={masters}
        renderItem={renderRow}
        empty={isFiltered ? { icon: 'search-outline' } : { icon: `${icon}-outline`, message: words('empty') }}
      />
      {opened?.view === 'form' && (
        <MasterSheet
          {...{ description, context, icon }}
          master={opened.master}
          onSaved={(saved) => setOpened(Created && !opened.master ? { view: 'created', master: saved } : null)}
          onClose={close}
        />
      )}
      {opened?.view === 'details' && (
        <Details
          master={masters.items.find(({ id }) => id === opened.master.id) ?? opened.master}
          onEdit={can(description.edit) ? edit : undefined}
          onClose={close}
        />
      )}
      {opened?.view === 'created' && <Created master={opened.master} onClose={close} />}
    </Screen>
  );
}
