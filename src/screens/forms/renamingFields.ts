import {isFailure} from '../../utils/failureText';

/** A `catch` that moves a refusal's messages to the inputs that a form names differently. */
export function renamingFields(inputOf: (path: string) => string): (failure: unknown) => never {
  return failure => {
    if (!isFailure(failure) || failure.kind !== 'refused') {
      throw failure;
    }
    const fields = Object.entries(failure.fields ?? {}).map(([path, text]) => [
      inputOf(path),
      text,
    ]);
    throw {...failure, fields: Object.fromEntries(fields)};
  };
}
