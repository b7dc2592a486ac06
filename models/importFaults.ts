import {type Language, say, type Wording, type WordingValues} from './language';

// prettier-ignore
const faults = {
  blank: {vi: 'Ô này đang trống', en: 'This cell is empty'},
  encoding: {vi: 'Chữ trong “{value}” bị lỗi phông. Hãy lưu tệp thành XLSX hoặc CSV UTF-8', en: 'Letters in “{value}” are damaged. Save the file as XLSX or CSV UTF-8'},
  formula: {vi: 'Công thức trong ô báo lỗi {value}', en: 'The cell’s formula gives the error {value}'},
  tooLong: {vi: 'Dài quá {limit} ký tự', en: 'This is longer than {limit} characters'},
  amount: {vi: 'Không rõ “{value}” là bao nhiêu đồng. Hãy ghi như 150000 hoặc 150.000', en: '“{value}” is not a clear amount of đồng. Write it as 150000 or 150,000'},
  count: {vi: '“{value}” không phải số nguyên từ 0 trở lên', en: '“{value}” is not a whole number from 0 up'},
  weight: {vi: 'Không rõ “{value}” là bao nhiêu gam. Hãy ghi như 500 g hoặc 1,5 kg', en: '“{value}” is not a clear weight. Write it as 500 g or 1.5 kg'},
  range: {vi: '“{value}” nằm ngoài khoảng {least} đến {most}', en: '“{value}” is not between {least} and {most}'},
  rounded: {vi: 'Excel đã làm tròn mã thành “{value}”. Hãy đặt cột này là Text rồi nhập lại mã', en: 'Excel has rounded this code to “{value}”. Format the column as Text and enter it again'},
  link: {vi: '“{value}” không phải đường dẫn http hoặc https', en: '“{value}” is not an http or https link'},
  shifted: {vi: 'Dòng này có nhiều ô hơn dòng tiêu đề. Hãy đặt giá trị có dấu phân cách trong ngoặc kép', en: 'This row has more cells than the header. Put quotation marks around a value that holds the separator'},
  total: {vi: 'Đây là dòng tổng cộng, không phải sản phẩm', en: 'This is a total, not a product'},
  discontinued: {vi: 'Mặt hàng này được ghi là đã ngừng kinh doanh', en: 'This item is marked as no longer sold'},
  memberPrice: {vi: 'Giá bán phải cao hơn giá thành viên ({value})', en: 'The price must be above the member price ({value})'},
  repeatedSku: {vi: 'Mã “{value}” đã có ở dòng {row}', en: 'The code “{value}” is already on row {row}'},
  repeatedTitle: {vi: 'Trùng tên với dòng {row}. Hãy thêm mã hàng hoặc tên phân loại', en: 'Row {row} has the same name. Give each a SKU or an option name'},
  repeatedLabel: {vi: 'Sản phẩm này đã có phân loại “{value}”', en: 'This product already has the option “{value}”'},
  otherTitle: {vi: 'Cùng mã sản phẩm với dòng {row} nhưng khác tên', en: 'Row {row} has the same product code and another name'},
  unnamed: {vi: 'Sản phẩm có nhiều phân loại thì mỗi phân loại cần một tên', en: 'In a product with several options, each needs a name'},
  tooManyVariants: {vi: 'Một sản phẩm có tối đa {limit} phân loại', en: 'A product has at most {limit} options'},
  severalMatches: {vi: 'Khớp với nhiều sản phẩm trong gian hàng: “{first}” và “{second}”', en: 'This matches more than one of your products: “{first}” and “{second}”'},
  gone: {vi: 'Sản phẩm đã thay đổi sau lúc xem trước. Hãy nhập lại tệp', en: 'The product changed after the preview. Import the file again'},
  picture: {vi: 'Sản phẩm đã được nhập, nhưng không tải được ảnh “{value}”', en: 'The product was imported, but its picture “{value}” could not be fetched'},
} satisfies Record<string, Wording>;

export type FaultCode = keyof typeof faults;

/** A problem with a row before it is put into words, so that it can be read in either language. */
export interface Fault {
  row: number;
  /** As the file spells it. */
  column?: string;
  code: FaultCode;
  values?: WordingValues;
}

export function sayFault({code, values}: Fault, language: Language): string {
  return say(faults[code], language, values);
}
