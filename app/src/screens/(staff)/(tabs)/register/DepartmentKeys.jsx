import { departmentItem } from '@pos/domain/sellingTerms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceTile, Grid, Keypad, Text } from '../../../../components';
import { AmountDisplay } from '../../../../features/sales';
import { formatYen } from '../../../../locales';
import { haptics, toast } from '../../../../platform';
import { client, useMasters } from '../../../../stores';
import { attempt } from './cart';
import styles from './styles';

const LONGEST_PRICE = 8;
const LONGEST_CODE = 14;

/** Sells an open price: its digits, then a department. `onEnter(digits)` lets the same keys take a code. */
export default function DepartmentKeys({ onEnter, onAdded }) {
  const { t } = useTranslation();
  const masters = useMasters();
  const [digits, setDigits] = useState('');
  const departments = masters.departments.filter(({ retired }) => !retired);
  const isCode = digits.length > LONGEST_PRICE;
  const rateOf = (department) => `${departmentItem(department, 0, masters, client.records.today()).ratePct}%`;

  async function sell(department) {
    if (!digits) return toast.info(t('register.priceFirst'));
    if (!(await attempt(() => client.cart.addDepartment(department, Number(digits))))) return;
    haptics.tap();
    setDigits('');
    onAdded?.();
  }

  function enter(typed) {
    setDigits('');
    onEnter(typed);
  }

  return (
    <>
      <AmountDisplay
        label={t(isCode ? 'common.code' : 'common.price')}
        text={isCode ? digits : formatYen(Number(digits))}
        isBlank={!digits}
      />
      <Keypad
        compact
        doubleZero
        value={digits}
        maxLength={onEnter ? LONGEST_CODE : LONGEST_PRICE}
        onChange={setDigits}
        onSubmit={onEnter && enter}
      />
      <Text variant="caption">{t(departments.length > 0 ? 'register.departmentHint' : 'register.noDepartments')}</Text>
      <Grid columns={3} gap="sm">
        {departments.map((department) => (
          <ChoiceTile
            key={department.id}
            label={department.name}
            caption={rateOf(department)}
            style={styles.departmentKey}
            onPress={() => sell(department)}
          />
        ))}
      </Grid>
    </>
  );
}
