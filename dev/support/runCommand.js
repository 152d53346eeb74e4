/** Runs a command's main function. A rejection prints the error and exits with code 1. */
export function runCommand(main) {
  main().catch(error => {
    console.error(error);
    process.exit(1);
  });
}
