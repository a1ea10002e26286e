import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import type { PickedFile } from '../../src/domain/import/readFileText';
import { convertFiles, OUTPUT_FORMATS } from './convertFiles';

const USAGE = `Usage: npm run -s convert -- FILE... --to ${OUTPUT_FORMATS.join('|')} [--organization NAME]`;

async function openFile(path: string): Promise<PickedFile> {
  return { name: basename(path), byteCount: (await stat(path)).size, readBytes: () => readFile(path) };
}

async function runCommand(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { to: { type: 'string' }, organization: { type: 'string' } },
    allowPositionals: true,
  });
  const format = OUTPUT_FORMATS.find((name) => name === values.to);
  if (!format || paths.length === 0) throw new Error(USAGE);
  const files = await Promise.all(paths.map(openFile));
  const options = { format, organizationName: values.organization, now: Date.now(), logWarning: console.warn };
  process.stdout.write(await convertFiles(files, options));
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
