import { searchText } from '@pos/domain/searchText';
import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Checkbox from '../../atoms/Checkbox';
import Column from '../../atoms/Column';
import SearchField from '../../atoms/SearchField';
import EmptyState from '../EmptyState';
import List from '../List';

const FEW_OPTIONS = 8;

/** Long lists are searchable and virtualised, in a sheet that does not scroll by itself. */
export const isLong = (options) => options.length > FEW_OPTIONS;

export default function OptionList({ options, role, isChosen, onChoose, renderTools }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const texts = useMemo(() => options.map(({ label, hint }) => searchText(`${label}${hint ?? ''}`)), [options]);
  const wanted = searchText(query);
  const matches = options.filter((_, index) => texts[index].includes(wanted));
  const keyOf = (option) => String(option.value);
  const renderOption = (option) => (
    <Checkbox
      role={role}
      label={option.label}
      hint={option.hint}
      value={isChosen(option.value)}
      onChange={() => onChoose(option.value)}
    />
  );

  return (
    <>
      {isLong(options) && (
        <SearchField
          value={query}
          onChange={setQuery}
          onSubmit={() => matches.length === 1 && onChoose(matches[0].value)}
        />
      )}
      {renderTools?.(matches)}
      {isLong(options) ? (
        <List flush items={matches} keyOf={keyOf} renderItem={renderOption} empty={{ icon: 'search-outline' }} />
      ) : (
        <Column gap="none">
          {options.map((option) => (
            <Fragment key={keyOf(option)}>{renderOption(option)}</Fragment>
          ))}
          {options.length === 0 && <EmptyState message={t('common.noOptions')} />}
        </Column>
      )}
    </>
  );
}
