/** The steps named on the command line, or all of them. An unknown name ends the process. */
export function chosenSteps<Step>(steps: Record<string, Step>): [name: string, step: Step][] {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !Object.hasOwn(steps, name));
  if (unknown) {
    process.stderr.write(`Nothing is called ${unknown}. Choose from: ${Object.keys(steps).join(', ')}.\n`);
    process.exit(1);
  }
  return Object.entries(steps).filter(([name]) => asked.length === 0 || asked.includes(name));
}
