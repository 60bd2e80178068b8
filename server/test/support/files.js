import { strToU8, zipSync } from 'fflate';

export const importFile = (staff, path, bytes) => staff.send('POST', path, bytes, { 'content-type': 'text/csv' });

const cellXml = (value, address) =>
  typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((value, at) => cellXml(value, `${'ABCDEFGH'[at]}${index + 1}`)).join('')}</row>`;

/** The smallest xlsx file that holds these rows. */
export function workbook(rows) {
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="r1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))));
}
