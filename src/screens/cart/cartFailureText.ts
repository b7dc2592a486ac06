import {failureText} from '../../utils/failureText';
import {refusalOf} from '../../utils/refusalOf';

/** "Only 3 left in stock" tells more than the refusal's own "Out of stock". */
export function cartFailureText(error: unknown): string {
  return refusalOf(error)?.fields?.qty ?? failureText(error);
}
