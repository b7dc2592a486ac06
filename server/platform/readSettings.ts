import type {z} from 'zod';

type Complain = (name: string, message: string) => void;

/** A rule about several settings. It also runs when others are wrong, so the list is whole. */
export function acrossSettings(
  rule: (given: Record<string, unknown>, complain: Complain) => void,
): Parameters<z.ZodType<Record<string, unknown>>['superRefine']> {
  return [
    (given, context) =>
      rule(given, (name, message) => context.addIssue({code: 'custom', path: [name], message})),
    {when: () => true},
  ];
}

/** Once one of `names` is set, the others must be. */
export function needAllOrNone(
  names: readonly string[],
  given: Record<string, unknown>,
  complain: Complain,
): void {
  if (names.some(name => given[name])) {
    names.filter(name => !given[name]).forEach(name => complain(name, 'is not set'));
  }
}

export function stopWith(problems: string[]): never {
  console.error(problems.join('\n'));
  process.exit(1);
}

function plainWords(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) {
    return 'is not set';
  }
  return issue.code === 'invalid_type' && issue.expected === 'number'
    ? 'must be a number'
    : undefined;
}

/** Stops the process with a line for each setting that is missing or weak. */
export function readSettings<S extends z.ZodType>(schema: S): z.output<S> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const parsed = schema.safeParse(given, {
    error: plainWords,
  });
  if (parsed.success) {
    return parsed.data;
  }
  const firstOfEach = parsed.error.issues.filter(
    (issue, at, issues) => issues.findIndex(({path}) => path[0] === issue.path[0]) === at,
  );
  return stopWith(firstOfEach.map(({path, message}) => `${String(path[0])}: ${message}`));
}
