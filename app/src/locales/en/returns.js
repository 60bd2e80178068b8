export default {
  findPrompt:
    "Scan the receipt or type its number. It can be from any store. Or choose one of this store's latest sales.",
  offlineNote: "Offline, only this register's cash sales can be returned.",
  notFound: 'No sale has the number {{receiptNo}}. Check it against the receipt.',
  showRecent: 'Show the latest sales',
  otherReceipt: 'Another receipt',
  everything: 'Return all',
  quantity: 'Quantity to return',
  left_one: '{{count}} left to return',
  left_other: '{{count}} left to return',
  refund: 'Refund',
  refundBy: { cash: 'Refund in cash', card: 'Refund to the card' },
  confirmTitle: 'Take this return?',
  question: {
    cash: '{{amount}} will be refunded in cash. A return cannot be undone.',
    card: '{{amount}} will be refunded to the card. A return cannot be undone.',
  },
  complete: 'Return complete',
  outcome: { cash: 'Hand to the customer', card: 'Refunded to the card' },
  interrupted:
    'This return was interrupted, and the cash may already have been handed over. Check before you pay it. The drawer opens from the Cash screen.',
  unfinished: '{{receiptNo}}: {{amount}} is not yet refunded',
  waitingFor: {
    confirming: 'The server has not confirmed this return. Do not pay it until it has.',
    refunding: 'The return is recorded, but the card has not been refunded.',
  },
  resume: { confirming: 'Check again', refunding: 'Refund to the card' },
  notice: 'A return is not finished.',
  see: 'Open it',
  errors: {
    over_return_limit: 'That is more than is left to return. Nothing was refunded. Check the quantities again.',
    return_unfinished: 'An earlier return of this sale is not finished. Choose “Another receipt” to see it.',
    return_offline: 'Offline, a register can return only its own sales. Try again when it is back online.',
    return_changed:
      'Part of this sale has just been returned elsewhere. Nothing was refunded. Check the quantities again.',
    return_refused: 'The return was not accepted. Nothing was refunded.',
    card_refund_offline: 'A card sale cannot be refunded offline. Try again when the register is back online.',
  },
};
