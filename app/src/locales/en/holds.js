export default {
  hint: 'Tap a sale to carry on with it. Settlement discards any that are left.',
  swapHint: 'Tap a sale to carry on with it. The sale now in the cart goes on hold in its place.',
  items_one: '{{count, number}} item',
  items_other: '{{count, number}} items',
  heldBy: 'held by {{name}}',
  discardTitle: 'Discard this held sale?',
  empty: 'No sale is on hold. On the register, Hold puts a sale aside while you serve the next customer.',
  toRegister: 'Go to the register',
};
