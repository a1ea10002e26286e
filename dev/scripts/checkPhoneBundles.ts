// Fails if a bundle that `npm run export:phone` wrote contains a module from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function listBundledSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/App.tsx')) throw new Error(`The ${platform} source map does not list /App.tsx`);
  const developmentSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
