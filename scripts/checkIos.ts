/** Checks everything about the iOS build that needs no Xcode. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const MODULE_DIRECTORY = 'modules/ar-tracking';
const EXPORT_DIRECTORY = 'dist/ios';
const DEVICE_SERVICES_SOURCE = '/src/device/createDeviceServices.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|node_modules\/three)\//;

function runCommand(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function readBundledSources(): string[] {
  return globSync(`${EXPORT_DIRECTORY}/**/*.map`).flatMap((path) => {
    const sourceMap: { sections: { map: { sources: string[] } }[] } = JSON.parse(readFileSync(path, 'utf8'));
    return sourceMap.sections.flatMap((section) => section.map.sources);
  });
}

runCommand('expo-modules', 'swift:check', ...globSync(`${MODULE_DIRECTORY}/ios/*.swift`));
runCommand('expo-modules', 'typegen', '--check', MODULE_DIRECTORY);
runCommand('expo', 'prebuild', '--platform', 'ios', '--no-install');
runCommand('expo', 'export', '--platform', 'ios', '--source-maps', '--no-bytecode', '--output-dir', EXPORT_DIRECTORY);

const sources = readBundledSources();
// If the format of the paths changed, the pattern below would match nothing.
if (!sources.includes(DEVICE_SERVICES_SOURCE)) throw new Error(`The iOS source map lacks ${DEVICE_SERVICES_SOURCE}`);
const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
if (developmentSources.length > 0) throw new Error(`The iOS bundle contains ${developmentSources.join(', ')}`);
console.log(`The iOS bundle has ${sources.length} sources, and none is from dev/ or test/.`);
