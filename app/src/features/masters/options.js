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

/** Some stores in a few words: as their area when they are the whole of it, or else by the first names. */
export function storeNames(stores, storeIds) {
  const wanted = new Set(storeIds);
  const chosen = stores.filter(({ id }) => wanted.has(id));
  const area = chosen.length > 1 && chosen[0].area;
  if (area && stores.every((store) => wanted.has(store.id) === (store.area === area))) {
    return t('masters.wholeArea', { area, number: chosen.length });
  }
  const names = chosen.slice(0, MOST_NAMED).map(({ name }) => name);
  const named = names.join(t('common.listSeparator'));
  return chosen.length > MOST_NAMED ? t('masters.andMore', { named, more: chosen.length - MOST_NAMED }) : named;
}
