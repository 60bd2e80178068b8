/** The cash events of this screen, in the order of their tiles. */
export const EVENT_ICONS = {
  change: 'swap-horizontal',
  drawer: 'lock-open',
  payIn: 'arrow-down-circle',
  payOut: 'arrow-up-circle',
  float: 'wallet',
};
