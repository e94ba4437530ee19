import { runInThisContext } from 'node:vm';

/** Jest gives a test a copy of `process`, and only the original's `TZ` changes what `Date` does. */
const { env } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Affects every test that runs later in this process. Without an argument, undoes the change. */
export function setTimeZone(timeZone = initialTimeZone): void {
  env.TZ = timeZone;
}
