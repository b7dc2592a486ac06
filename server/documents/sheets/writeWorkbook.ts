import escapeXml from 'escape-html';
import type {Cell} from './sheet';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-';
const styles = {number: 1, text: 2, heading: 3};

function relations(targets: Record<string, string>): string {
  const each = Object.entries(targets).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each.join('')}</Relationships>`;
}

const fixedParts = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="${TYPES}package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${TYPES}officedocument.spreadsheetml.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPES}officedocument.spreadsheetml.worksheet+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${TYPES}officedocument.spreadsheetml.styles+xml"/></Types>`,
  '_rels/.rels': relations({officeDocument: 'xl/workbook.xml'}),
  'xl/_rels/workbook.xml.rels': relations({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}">
    <sheets><sheet name="Tận Xưởng" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}>
    <fonts><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs>
    <cellXfs><xf/><xf numFmtId="1" applyNumberFormat="1"/><xf numFmtId="49" applyNumberFormat="1"/>
      <xf fontId="1" applyFont="1"/></cellXfs>
    <cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`,
};

export interface WorkbookColumn {
  heading: string;
  width: number;
  /** What is typed under `text` keeps its leading zeros, and is never run as a formula. */
  holds: 'text' | 'number';
}

function cellXml(address: string, value: Cell, textStyle: number): string {
  if (typeof value === 'number') {
    return `<c r="${address}" s="${styles.number}"><v>${value}</v></c>`;
  }
  const text = escapeXml(value).replace(
    /_(?=x[0-9a-f]{4}_)|[\ufffe\uffff]/gi,
    mark => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return `<c r="${address}" s="${textStyle}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function rowXml(row: number, cells: (Cell | null)[], textStyle: number): string {
  const each = cells.map((cell, at) =>
    cell === null || cell === ''
      ? ''
      : cellXml(String.fromCharCode(65 + at) + row, cell, textStyle),
  );
  return `<row r="${row}">${each.join('')}</row>`;
}

/**
 * A sheet of up to 26 columns, packed a page of rows at a time. write-excel-file builds a sheet in
 * one go, which for a long one would hold up every other request.
 */
export async function writeWorkbook(
  columns: WorkbookColumn[],
  pages: AsyncIterable<(Cell | null)[][]> | Iterable<(Cell | null)[][]>,
): Promise<Buffer> {
  const {Zip, ZipDeflate} = await import('fflate');
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) {
      throw error;
    }
    packed.push(piece);
  });
  function startPart(name: string): (xml: string, isLast?: boolean) => void {
    const part = new ZipDeflate(name);
    zip.add(part);
    part.push(Buffer.from('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>'));
    return (xml, isLast) => part.push(Buffer.from(xml), isLast);
  }
  Object.entries(fixedParts).forEach(([name, xml]) => startPart(name)(xml, true));

  const write = startPart('xl/worksheets/sheet1.xml');
  const widths = columns.map(
    ({width, holds}, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${styles[holds]}" customWidth="1"/>`,
  );
  const headings = columns.map(({heading}) => heading);
  let row = 1;
  write(`<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
    <cols>${widths.join('')}</cols><sheetData>${rowXml(row, headings, styles.heading)}`);
  for await (const page of pages) {
    write(page.map(cells => rowXml(++row, cells, styles.text)).join(''));
  }
  write('</sheetData></worksheet>', true);
  zip.end();
  return Buffer.concat(packed);
}
