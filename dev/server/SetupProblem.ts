/** Something to put right on this computer. Its message is one line that says how. */
export class SetupProblem extends Error {}

export function exitOnSetupProblem(error: unknown): never {
  if (error instanceof SetupProblem) {
    console.error(error.message);
    process.exit(1);
  }
  throw error;
}
