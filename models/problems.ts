import type {z} from 'zod';
import {type Language, say, type Wording, type WordingValues} from './language';
import {groupDigits} from './money';

/** What can be wrong with one field. Forms and the server show the same words. */
const problems = {
  required: {vi: 'Vui lòng điền mục này', en: 'This is required'},
  invalid: {vi: 'Giá trị này không hợp lệ', en: 'This value is not valid'},
  unexpected: {vi: 'Không thể thay đổi mục này ở đây', en: 'This cannot be set here'},
  notWhole: {vi: 'Hãy nhập một số nguyên', en: 'Enter a whole number'},
  tooSmall: {vi: 'Tối thiểu là {limit}', en: 'Must be at least {limit}'},
  tooLarge: {vi: 'Tối đa là {limit}', en: 'Must be at most {limit}'},
  tooShort: {vi: 'Cần ít nhất {limit} ký tự', en: 'Use at least {limit} characters'},
  tooLong: {vi: 'Tối đa {limit} ký tự', en: 'Use at most {limit} characters'},
  tooFew: {vi: 'Cần ít nhất {limit} mục', en: 'Add at least {limit}'},
  tooMany: {vi: 'Tối đa {limit} mục', en: 'No more than {limit} are allowed'},
  unreadableText: {vi: 'Có ký tự không đọc được', en: 'This holds a character that cannot be read'},
  shiftTooShort: {
    vi: 'Giờ nghỉ phải sau giờ bắt đầu ít nhất một tiếng',
    en: 'End at least an hour after the start',
  },
  repeated: {vi: 'Mục này bị trùng', en: 'This is listed twice'},
  unknown: {vi: 'Không tìm thấy lựa chọn này', en: 'There is no such choice'},
  phone: {
    vi: 'Hãy nhập số di động Việt Nam gồm 10 chữ số',
    en: 'Enter a Vietnamese mobile number of 10 digits',
  },
  signInCode: {vi: 'Mã gồm 6 chữ số', en: 'The code has 6 digits'},
  originCode: {
    vi: 'Mã gồm 12 chữ cái không dấu và chữ số',
    en: 'The code has 12 letters and digits',
  },
  trackingCode: {
    vi: 'Mã vận đơn gồm 6 đến 40 chữ cái không dấu và chữ số',
    en: 'A tracking code has 6 to 40 letters and digits',
  },
  ownOrderCode: {
    vi: 'Đây là mã đơn hàng. Hãy dùng mã vận đơn trên biên nhận',
    en: 'This is the order’s code. Use the tracking code on the receipt',
  },
  trackingCodeTaken: {
    vi: 'Mã này đã thuộc về một kiện hàng khác',
    en: 'This code belongs to another parcel',
  },
  unknownTrackingCode: {vi: 'Không kiện nào có mã này', en: 'No parcel has this code'},
  beforeOrder: {vi: 'Ngày này có trước cả đơn hàng', en: 'This is before the order was made'},
  futureDay: {vi: 'Ngày này chưa tới', en: 'This day has not come yet'},
  notHeavier: {vi: 'Phải nặng hơn nấc trước', en: 'Must be heavier than the step before'},
  belowLeastDays: {
    vi: 'Không thể ít hơn số ngày sớm nhất',
    en: 'Cannot be fewer than the earliest',
  },
  amount: {
    vi: 'Hãy nhập số tiền, ví dụ 150.000 hoặc 150k',
    en: 'Enter an amount, such as 150,000 or 150k',
  },
  regNumber: {
    vi: 'Hãy kiểm tra lại: mã số thuế có 10 hoặc 13 số, số định danh cá nhân có 12 số',
    en: 'Check the number: a tax code has 10 or 13 digits, a personal number 12',
  },
  httpsAddress: {
    vi: 'Hãy nhập địa chỉ bắt đầu bằng https://',
    en: 'Enter an address that starts with https://',
  },
  email: {vi: 'Hãy nhập một địa chỉ e-mail', en: 'Enter an e-mail address'},
  accountNumber: {
    vi: 'Số tài khoản có từ 6 đến 19 chữ số',
    en: 'An account number has 6 to 19 digits',
  },
  accountHolder: {
    vi: 'Hãy nhập tên chủ tài khoản như ngân hàng ghi',
    en: "Enter the holder's name as the bank writes it",
  },
  wardOutsideProvince: {
    vi: 'Phường, xã này không thuộc tỉnh, thành đã chọn',
    en: 'This ward is not in the chosen province',
  },
  memberPriceNotLower: {
    vi: 'Giá thành viên phải thấp hơn giá bán',
    en: 'The member price must be below the price',
  },
  belowYearlyPrice: {vi: 'Tối thiểu 360.000 ₫ cho mỗi năm', en: 'At least 360.000 ₫ for each year'},
  unnamedVariant: {vi: 'Hãy đặt tên cho từng phân loại', en: 'Give each option a name'},
  notYourUpload: {vi: 'Hãy tải ảnh này lên lại', en: 'Upload this picture again'},
  noneLeft: {vi: 'Trong kho đã hết hàng', en: 'None left in stock'},
  onlyLeft: {vi: 'Chỉ còn {stock} trong kho', en: 'Only {stock} left in stock'},
  pastDay: {vi: 'Ngày này đã qua', en: 'This day has passed'},
  endsBeforeStart: {vi: 'Không thể trước ngày bắt đầu', en: 'This is before the first day'},
  adTooLong: {vi: 'Một quảng cáo chạy tối đa 90 ngày', en: 'An ad runs for at most 90 days'},
  notSold: {vi: 'Sản phẩm này đã ngừng bán', en: 'This is no longer sold'},
} satisfies Record<string, Wording>;

export type ProblemCode = keyof typeof problems;
export type Problem = ProblemCode | {code: ProblemCode; values: WordingValues};

export function sayProblem(problem: Problem, language: Language): string {
  return typeof problem === 'string'
    ? say(problems[problem], language)
    : say(problems[problem.code], language, problem.values);
}

/** Names the problem that a schema's refinement reports. */
export function reporting(
  problem: ProblemCode,
  path?: PropertyKey[],
): {params: {problem: ProblemCode}; path?: PropertyKey[]} {
  return {params: {problem}, path};
}

export function shortOf(stock: number): Problem {
  return stock === 0 ? 'noneLeft' : {code: 'onlyLeft', values: {stock}};
}

function pastLimit(code: ProblemCode, limit: number | bigint): Problem {
  return {code, values: {limit: groupDigits(Number(limit))}};
}

function problemOf(issue: z.core.$ZodRawIssue): Problem {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  switch (issue.code) {
    case 'custom':
      return issue.params?.problem ?? 'invalid';
    case 'invalid_type':
      return issue.expected === 'int' || issue.expected === 'number' ? 'notWhole' : 'invalid';
    case 'too_small':
      return pastLimit(
        issue.origin === 'string' ? 'tooShort' : issue.origin === 'array' ? 'tooFew' : 'tooSmall',
        issue.minimum,
      );
    case 'too_big':
      return pastLimit(
        issue.origin === 'string' ? 'tooLong' : issue.origin === 'array' ? 'tooMany' : 'tooLarge',
        issue.maximum,
      );
    case 'invalid_format':
      return issue.format === 'email' ? 'email' : 'invalid';
    case 'unrecognized_keys':
      return 'unexpected';
    default:
      return 'invalid';
  }
}

/** Options for `parse` or a form's resolver that word every issue in one language. */
export function wordedIn(language: Language): {error: (issue: z.core.$ZodRawIssue) => string} {
  return {error: issue => sayProblem(problemOf(issue), language)};
}
