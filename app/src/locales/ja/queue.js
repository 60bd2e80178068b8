export default {
  empty: 'すべてのデータを送信済みです。',
  safe: 'データはこの端末に保存されています。接続が戻ると、登録した順に自動で送信されます。',
  sendNow: '今すぐ送信',
  lastSync: '最終通信 {{when}}',
  more: 'ほか{{number, number}}件',
  resend: '承認して再送信',
  kinds: {
    sale: '売上',
    return: '返品',
    float: '釣銭準備金',
    change: '両替',
    payIn: '入金',
    payOut: '出金',
    check: '点検',
    settle: '精算',
    other: 'データ',
  },
  reasons: {
    forbidden: '担当者の権限では登録できない内容のため、受け付けられませんでした。責任者が承認すると再送信できます。',
    invalid: '内容に不備があり、受け付けられませんでした。本部にご連絡ください。',
  },
};
