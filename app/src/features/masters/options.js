import { ratePctOn } from '@pos/domain/schedules';
import { t } from '../../locales';
import { client } from '../../stores';

export const byId = (masters, id) => masters.find((master) => master.id === id);

export const rateLabel = (rate) => `${rate.name} ${ratePctOn(rate, client.records.today())}%`;

export const attributeLabel = ({ kind, value }) => `${t(`masters.attributes.kinds.${kind}`)}: ${value}`;

/** The masters in use, and any retired one that is already `chosen`. */
export const optionsOf = (masters, chosen, labelOf = (master) => master.name) =>
  masters
    .filter((master) => !master.retired || [chosen].flat().includes(master.id))
    .map((master) => ({ value: master.id, label: labelOf(master) }));

/** Options whose labels are the texts under `key`. */
export const choicesOf = (key, values) => values.map((value) => ({ value, label: t(`${key}.${value}`) }));

/** An option for each area that some store names. */
export function areasOf(stores) {
  const areas = stores.map((store) => store.area).filter(Boolean);
  return [...new Set(areas)].map((area) => ({
    value: area,
    label: area,
    hint: t('products.prices.areaStores', { number: areas.filter((other) => other === area).length }),
  }));
}

const MOST_NAMED = 3;

export function storeNames(stores, storeIds) {
  const names = storeIds.slice(0, MOST_NAMED).map((id) => byId(stores, id)?.name);
  const named = names.join(t('common.listSeparator'));
  return storeIds.length > MOST_NAMED ? t('masters.andMore', { named, more: storeIds.length - MOST_NAMED }) : named;
}
