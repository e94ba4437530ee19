/** Compiles the production entry point to iOS and Android bytecode and checks what it contains. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|e2e|benchmarks)\//;

function readSourcePaths(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!sourceMapName) throw new Error(`${directory} has no bytecode source map`);
  const sourceMap = readFileSync(path.join(directory, sourceMapName), 'utf8');
  return (JSON.parse(sourceMap) as { sources: string[] }).sources;
}

execSync(`expo export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.some((sourcePath) => /^\/?src\/App\.tsx$/.test(sourcePath))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
