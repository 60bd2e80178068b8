export default {
  hint: '続ける取引を押してください。残った保留は、精算のときに破棄されます。',
  swapHint: '続ける取引を押してください。いま登録中の取引は、入れ替わりに保留になります。',
  items_other: '{{count, number}}点',
  heldBy: '担当 {{name}}',
  discardTitle: 'この保留を破棄しますか？',
  empty: '保留中の取引はありません。販売画面の「保留」で、取引を残したまま次のお客様に対応できます。',
  toRegister: '販売画面へ',
};
