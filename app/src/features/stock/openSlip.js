import { SEE_INSTRUCTIONS } from '@pos/domain/instructions';
import { router } from 'expo-router';
import { t } from '../../locales';
import { toast } from '../../platform';
import { client } from '../../stores';

/** Opens the instruction that a slip's barcode names. */
export async function openSlip(slipNo) {
  try {
    client.session.require(SEE_INSTRUCTIONS);
    const id = await client.instructions.idOfSlip(slipNo);
    if (id) router.push(`/instructions/${id}`);
    else toast.warning(t('instructions.unknownSlip', { slipNo }));
  } catch (error) {
    toast.error(error);
  }
}
