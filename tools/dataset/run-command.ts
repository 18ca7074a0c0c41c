import { DatasetError } from './dataset-error';

/** Prints a `DatasetError` without a stack trace and sets the exit code. */
export async function runCommand(
  command: () => void | Promise<void>
): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof DatasetError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
