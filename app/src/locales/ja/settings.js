export default {
  display: '表示',
  language: '言語',
  languageHelp: '画面に表示する言語です。',
  automatic: '自動',
  textSize: '文字の大きさ',
  textSizeHelp: 'この端末のすべての画面に適用されます。',
  sizes: { standard: '標準', large: '大', largest: '特大' },
  device: 'この端末',
  place: '店舗・端末を変更',
  placeHelp: '現在：{{store}} · {{device}}',
  placeConfirm:
    '変更には組織アカウントまたは登録コードが必要です。未送信のデータは消えず、元の店舗の記録として送信されます。',
  placeAction: '変更する',
  organisation: '組織',
  server: 'サーバー',
  version: 'バージョン',
};
