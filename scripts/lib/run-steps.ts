import { constants, setPriority } from 'node:os';
import { run, say } from './run';

type Step = [name: string, work: () => Promise<unknown>];

const timing = (name: string, durationMs: number): string => `${name} (${Math.round(durationMs / 1000)} s)`;

/** Runs this script again for these steps, at the lowest priority. Its output is shown in one piece at its end. */
async function runInBackground(names: string[], cancelSignal: AbortSignal): Promise<string> {
  const child = run(process.execPath, [...process.execArgv, String(process.argv[1]), ...names], {
    stdio: ['ignore', 'pipe', 'pipe'],
    all: true,
    reject: false,
    cancelSignal,
  });
  setPriority(Number(child.pid), constants.priority.PRIORITY_LOW);
  const result = await child;
  const name = `${names.join(' and ')} in the background`;
  if (!result.isCanceled) say(`\n== ${name} ==\n${result.all}\n== end of ${name} ==\n`);
  if (result.failed) throw result;
  return timing(name, result.durationMs);
}

/** Runs the steps in order until one fails, and returns their times. Background steps run beside those after them. */
export async function runSteps(steps: Step[], backgroundNames: string[]): Promise<string[]> {
  const names = steps.map(([name]) => name);
  const lastInFront = names.findLastIndex((name) => !backgroundNames.includes(name));
  const behind = names.filter((name, index) => backgroundNames.includes(name) && index < lastInFront);
  const timings: string[] = [];
  let background: Promise<string> | undefined;
  const failure = new AbortController();

  for (const [name, work] of steps) {
    if (failure.signal.aborted) break;
    if (behind.includes(name)) {
      background ??= runInBackground(behind, failure.signal);
      background.catch(() => failure.abort());
      continue;
    }
    say(`\n== ${name} ==`);
    const startMs = performance.now();
    await work().catch((error: unknown) => {
      failure.abort();
      throw error;
    });
    timings.push(timing(name, performance.now() - startMs));
  }
  return background ? [...timings, await background] : timings;
}
