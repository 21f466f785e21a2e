/** Runs a script's entry function. A failure ends the process even if a server is listening. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error);
    process.exit(1);
  });
}
