import { router, useLocalSearchParams } from 'expo-router';
import { CardOutcome } from '../../../features/sales';
import FindSale from './FindSale';
import PickLines from './PickLines';
import RefundSheet from './RefundSheet';
import { useRefunding } from './useRefunding';

const choose = (saleId) => router.setParams({ saleId });

export default function Returns() {
  const { saleId } = useLocalSearchParams();
  const refunding = useRefunding();

  async function take(sale, lines) {
    if (await refunding.take(sale, lines)) choose(undefined);
  }

  return (
    <>
      {saleId ? (
        <PickLines
          key={saleId}
          saleId={saleId}
          isBusy={refunding.isBusy}
          onTake={take}
          onOther={() => choose(undefined)}
        />
      ) : (
        <FindSale refunding={refunding} onFound={({ id }) => choose(id)} />
      )}
      {refunding.paying && (
        <RefundSheet key={refunding.paying.id} open={refunding.paying} isFresh={refunding.isFresh} />
      )}
      <CardOutcome />
    </>
  );
}
