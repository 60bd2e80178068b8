import { useTranslation } from 'react-i18next';
import { Column, StatusBadge, Text } from '../../../../components';
import { GoodsLine, GoodsScanBar } from '../../../../features/stock';
import { formatNumber } from '../../../../locales';
import { useApiQuery } from '../../../../stores';

function DraftLine({ line: { productId, name, code, qty }, fromStoreId, copies, ...changes }) {
  const { t } = useTranslation();
  const source = useApiQuery('/stock', { storeId: fromStoreId, productId }, { enabled: Boolean(fromStoreId) });
  const onHand = source.data?.items[0]?.qty ?? 0;
  const status = fromStoreId && source.data && (
    <StatusBadge
      tone={onHand < qty * copies ? 'pending' : 'neutral'}
      icon="cube"
      label={t('instructions.atSource', { units: formatNumber(onHand) })}
    />
  );
  return <GoodsLine flat name={name} subtitle={code} qty={qty} min={1} badges={status} {...changes} />;
}

export const lineOf = ({ id, name, code }) => ({ productId: id, name, code, qty: 1 });

/** The products of a new instruction. `copies` is the number of stores that will each get these lines. */
export default function LinesField({ value: lines, onChange, error, current, ...source }) {
  const { t } = useTranslation();
  const withQty = (all, productId, qty) => all.map((line) => (line.productId === productId ? { ...line, qty } : line));

  // Scans can come faster than renders, so this reads the form itself.
  function add(product) {
    const line = current().find(({ productId }) => productId === product.id);
    onChange(line ? withQty(current(), product.id, line.qty + 1) : [lineOf(product), ...current()]);
  }

  return (
    <>
      <Column padding="md" gap="sm">
        <GoodsScanBar onProduct={add} />
        {lines.length === 0 && !error && <Text variant="caption">{t('validation.noLines')}</Text>}
        {error && (
          <Text color="danger" role="alert">
            {error}
          </Text>
        )}
      </Column>
      {lines.map((line) => (
        <DraftLine
          key={line.productId}
          line={line}
          {...source}
          onChange={(qty) => onChange(withQty(lines, line.productId, qty))}
          onRemove={() => onChange(lines.filter((other) => other !== line))}
        />
      ))}
    </>
  );
}
