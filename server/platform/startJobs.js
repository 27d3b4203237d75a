/** Runs each `{name, every, run}` now and then repeatedly. Resolves `stop()` once none is running. */
export function startJobs(jobs, log) {
  const running = new Map();

  function attempt({ name, run }) {
    if (running.has(name)) return;
    const done = run()
      .catch((error) => log.error({ err: error.cause ?? error }, `The job "${name}" failed.`))
      .finally(() => running.delete(name));
    running.set(name, done);
  }

  const timers = jobs.map((job) => {
    attempt(job);
    return setInterval(attempt, job.every, job).unref();
  });

  return async function stop() {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
