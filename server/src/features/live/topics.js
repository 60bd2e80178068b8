const SEE_OTHER_STORES = ['stock.others', 'reports.all'];

/** Who may hear each kind of topic. `staff` is null while nobody is signed in. */
export const TOPIC_RULES = {
  masters: () => true,
  catalogue: () => true,
  customers: () => true,
  store: ({ register, staff }, storeId) =>
    storeId === register.storeId || Boolean(staff?.reaches(storeId, SEE_OTHER_STORES)),
  product: ({ staff }) => Boolean(staff?.can(SEE_OTHER_STORES) || staff?.storeIds() === null),
  chain: ({ staff }) => Boolean(staff?.can('reports.all') || staff?.storeIds() === null),
};

export function mayHear(listener, topic) {
  const [kind, id] = topic.split(':');
  return Object.hasOwn(TOPIC_RULES, kind) && TOPIC_RULES[kind](listener, id);
}

/** The topics to publish once something has changed in these stores, and to these products' stock. */
export const storeTopics = (storeIds, productIds = []) => [
  'chain',
  ...storeIds.map((id) => `store:${id}`),
  ...productIds.map((id) => `product:${id}`),
];
