/** Runs a command-line entry. A failure is one line for the operator, and exit code 1. */
export async function runCommand(failure: string, command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(`${failure}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

/** Calls `stop` on Ctrl-C, or when a process manager asks. */
export function onStopSignal(stop: () => void): void {
  // Not `once`: under npm a Ctrl-C arrives twice, and the second would end the process at once.
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
