interface Job<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

const MAX_BATCH_SIZE = 16;
const MAX_WAIT_MS = 50;

/**
 * Lets concurrent requests share queries. An input runs at once when no batch is running, and
 * otherwise joins the next batch. `runBatch` returns one output per input, and must be idempotent:
 * the inputs of a failed batch are run again singly, so that one cannot fail the others.
 */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const waitingJobs: Job<Input, Output>[] = [];
  let runningCount = 0;
  let waitTimeout: NodeJS.Timeout | undefined;

  async function runJobs(jobs: Job<Input, Output>[]): Promise<void> {
    try {
      const outputs = await runBatch(jobs.map((job) => job.input));
      outputs.forEach((output, index) => jobs[index]?.resolve(output));
    } catch (error) {
      if (jobs.length > 1) await Promise.all(jobs.map((job) => runJobs([job])));
      else jobs[0]?.reject(error);
    }
  }

  function startBatch(): void {
    clearTimeout(waitTimeout);
    runningCount++;
    void runJobs(waitingJobs.splice(0)).then(() => {
      runningCount--;
      if (runningCount === 0 && waitingJobs.length > 0) startBatch();
    });
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waitingJobs.push({ input, resolve, reject });
      if (runningCount === 0 || waitingJobs.length === MAX_BATCH_SIZE) startBatch();
      else if (waitingJobs.length === 1) waitTimeout = setTimeout(startBatch, MAX_WAIT_MS);
    });
}
