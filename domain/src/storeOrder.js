import { sortBy } from 'es-toolkit';

export const sharesArea = (store, home) => Boolean(home.area) && store.area === home.area;

/** `home`, then the rest of its area, then the other areas, each by store code. */
export const nearestFirst = (stores, home) =>
  sortBy(stores, [
    (store) => Number(store.id !== home.id),
    (store) => Number(!sharesArea(store, home)),
    'area',
    'code',
  ]);
