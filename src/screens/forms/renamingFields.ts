import {refusalOf} from '../../utils/refusalOf';

/** A `catch` that moves a refusal's messages to the inputs that a form names differently. */
export function renamingFields(inputOf: (path: string) => string): (failure: unknown) => never {
  return failure => {
    const refusal = refusalOf(failure);
    const fields = Object.entries(refusal?.fields ?? {}).map(([path, text]) => [
      inputOf(path),
      text,
    ]);
    throw refusal ? {...refusal, fields: Object.fromEntries(fields)} : failure;
  };
}
