// What each kind of import reads. A field's headers are in order of preference, and the first two are the ones
// that an export writes, in English and Japanese.
const column = (headers, needed = false) => ({ headers: headers.split(' '), needed });

const PRODUCT_CODE = column(
  'code 商品コード product_code product_cd item_code JANコード JAN JAN_code barcode バーコード コード 商品CD 品番 SKU',
  true,
);

export const IMPORT_COLUMNS = {
  products: {
    code: PRODUCT_CODE,
    name: column('name 商品名 product_name item_name 商品名称 品名 名称'),
    price: column('price 売価 販売価格 販売単価 売単価 商品単価 単価 価格 unit_price selling_price'),
    department: column('department 部門 部門名 department_name dept'),
    cost: column('cost 原価 原単価 仕入単価 仕入価格 unit_cost'),
  },
  stores: {
    code: column('code 店舗コード store_code store_cd 店コード 店番 コード', true),
    name: column('name 店舗名 store_name 店名 名称', true),
    area: column('area エリア 地区 地域 region'),
    open: column('open 営業中'),
    taxMode: column('tax_mode 税区分'),
    registrationNo: column('registration_no 登録番号 registration_number インボイス登録番号'),
    address: column('address 住所 所在地'),
    phone: column('phone 電話番号 電話 tel tel_no'),
    receiptHeader: column('receipt_header レシートヘッダー'),
    timeZone: column('time_zone タイムゾーン'),
    dateChangeHour: column('date_change_hour 日付変更時刻'),
  },
  stock: {
    store: column('store 店舗コード store_code store_cd 店コード 店番 店舗 店舗名 store_name'),
    code: PRODUCT_CODE,
    qty: column('quantity 在庫数 在庫数量 現在庫 数量 在庫 qty stock on_hand', true),
  },
};

export const IMPORT_PATHS = { products: '/products', stores: '/masters/stores', stock: '/stock' };

/** Without width, case, spacing or a remark in brackets, as in `売価（税込）`. */
const headerKey = (header) =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|[\s\p{Cf}_\-.*※"']/gu, '');

/** `mapping` gives each recognised field's column. A field whose header appears twice is `ambiguous` instead. */
export function recogniseHeaders(columns, headers) {
  const keys = headers.map(headerKey);
  const found = { mapping: {}, ambiguous: [] };
  for (const [field, { headers: known }] of Object.entries(columns)) {
    const key = known.map(headerKey).find((candidate) => keys.includes(candidate));
    if (!key) continue;
    if (keys.indexOf(key) === keys.lastIndexOf(key)) found.mapping[field] = keys.indexOf(key);
    else found.ambiguous.push(field);
  }
  return found;
}
