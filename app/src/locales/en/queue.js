export default {
  empty: 'Everything has been sent.',
  safe: 'Records are safe on this device. They are sent in order, by themselves, when the connection returns.',
  sendNow: 'Send now',
  lastSync: 'Last contact {{when}}',
  more: 'And {{number, number}} more',
  resend: 'Approve and resend',
  kinds: {
    sale: 'Sale',
    return: 'Return',
    float: 'Float',
    change: 'Change-making',
    payIn: 'Pay-in',
    payOut: 'Pay-out',
    check: 'Check',
    settle: 'Settlement',
    other: 'Record',
  },
  reasons: {
    forbidden: 'The employee did not have permission for this. A manager can approve and resend it.',
    invalid: 'The server could not read this record. Tell head office.',
  },
};
