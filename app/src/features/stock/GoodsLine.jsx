import { useTranslation } from 'react-i18next';
import { Column, IconButton, ListRow, Row, Stepper } from '../../components';
import { useLayout } from '../../theme';

/** A product with its stepper: beside the name where there is room, and otherwise below it with the `status`. */
export default function GoodsLine({ name, qty, min, status, onChange, onRemove, ...row }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const controls = (
    <Row>
      {isWide ? (
        status
      ) : (
        <Column grow align="flex-start">
          {status}
        </Column>
      )}
      <Stepper label={t('stock.quantityOf', { name })} value={qty} min={min} onChange={onChange} />
      {onRemove && <IconButton variant="danger" icon="trash" label={t('stock.remove', { name })} onPress={onRemove} />}
    </Row>
  );
  return (
    <ListRow title={name} actions={isWide && controls} {...row}>
      {!isWide && controls}
    </ListRow>
  );
}
