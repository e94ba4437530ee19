/** Runs every Jest test in UTC, then the zone-dependent ones once per time zone. */
import { spawnSync } from 'node:child_process';

const DAYLIGHT_SAVING_ZONES = ['America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe'];

function runJest(timeZone: string, jestArguments: string[]): void {
  console.log(`Jest with TZ=${timeZone}`);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArguments],
    {
      stdio: 'inherit',
      env: { ...process.env, TZ: timeZone },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

runJest('UTC', []);
for (const timeZone of DAYLIGHT_SAVING_ZONES) runJest(timeZone, ['zones.test']);
