import {type Logger, pino} from 'pino';

const DEEPEST_CAUSE = 3;

/** The values of the settings that are secret, and the passwords inside addresses. */
function secretsIn(environment: NodeJS.ProcessEnv): string[] {
  return Object.entries(environment)
    .flatMap(([name, value = '']) => {
      if (name.endsWith('_URL') && URL.canParse(value)) {
        return new URL(value).password;
      }
      return /SECRET|PASSWORD|_KEY$/.test(name) ? value : [];
    })
    .filter(secret => secret !== '');
}

/** Libraries hang whole requests, rows and connections on their errors, so little is taken. */
function describe(error: unknown, hide: (text: string) => string, depth = 0): object {
  if (!(error instanceof Error)) {
    return {message: hide(String(error))};
  }
  const {name, message, stack = '', code, cause}: NodeJS.ErrnoException = error;
  return {
    type: name,
    code,
    message: hide(message),
    stack: hide(stack),
    cause: cause && depth < DEEPEST_CAUSE ? describe(cause, hide, depth + 1) : undefined,
  };
}

/** A line of JSON for each event, on standard output. */
export function createLog(level = 'info'): Logger {
  const secrets = secretsIn(process.env);
  const hide = (text: string): string =>
    secrets.reduce((rest, secret) => rest.replaceAll(secret, '[hidden]'), text);
  return pino({
    level,
    serializers: {err: error => describe(error, hide)},
  });
}
