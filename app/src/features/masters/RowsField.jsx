import { useTranslation } from 'react-i18next';
import { Button, Column, Field, FormField, IconButton, Row } from '../../components';
import { useStore } from '../../stores';

function Rows({ owner, path, label, hint, addLabel, blank, renderRow, renderNote, value: rows, onChange }) {
  const { t } = useTranslation();
  const problems = useStore(owner.problems);

  const binder = (row, index) => (key) => ({
    value: key ? row[key] : row,
    error: problems[key ? `${path}[${index}].${key}` : `${path}[${index}]`],
    onChange: (next) =>
      onChange(rows.map((other, at) => (at !== index ? other : key ? { ...row, [key]: next } : next))),
    onSubmit: owner.submit,
  });

  return (
    <Field label={label} hint={hint} error={problems[path]}>
      <Column gap="md">
        {rows.map((row, index) => (
          <Column key={index} gap="sm">
            <Row align="flex-end">
              <Row grow align="flex-start">
                {renderRow(binder(row, index), index + 1)}
              </Row>
              <IconButton
                variant="soft"
                icon="trash-outline"
                label={t('masters.removeRow', { number: index + 1 })}
                onPress={() => onChange(rows.filter((_, at) => at !== index))}
              />
            </Row>
            {renderNote?.(row)}
          </Column>
        ))}
        <Button variant="secondary" icon="add" label={addLabel} onPress={() => onChange([...rows, blank])} />
      </Column>
    </Field>
  );
}

/**
 * A list in a form, whose rows can be added and removed. `renderRow(bind, number)` draws a row's controls, and
 * `bind(key)` gives the props of one: of the row's `key`, or without a key of the row itself.
 */
export default function RowsField({ form, name, ...rest }) {
  return <FormField form={form} name={name} as={Rows} owner={form} path={name} {...rest} />;
}
