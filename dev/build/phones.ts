import { runCommand } from '@bidtayaar/server/src/command';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { exportProject, ROOT } from './expo';

const BUDGET_MB = { bytecode: 4.2, assets: 2 };

interface Export {
  bundle: string;
  assets: { path: string }[];
}

const inDist = (file: string): string => path.join(ROOT, 'app/dist', file);
const readJson = <Content>(file: string): Content =>
  JSON.parse(readFileSync(inDist(file), 'utf8')) as Content;
const megabytes = (files: string[]): number =>
  files.reduce((sum, file) => sum + statSync(inDist(file)).size, 0) / 1e6;

async function exportPhones(args: string[]): Promise<[string, Export][]> {
  await exportProject('app', args);
  return Object.entries(readJson<{ fileMetadata: Record<string, Export> }>('metadata.json').fileMetadata);
}

async function checkSources(): Promise<void> {
  for (const [platform, { bundle }] of await exportPhones(['--no-bytecode', '--source-maps'])) {
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    const strays = sources.filter(
      (file) => !file.includes('node_modules') && /(^|\/)(dev|test|server)\//.test(file),
    );
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  }
}

async function checkSizes(): Promise<void> {
  for (const [platform, { bundle, assets }] of await exportPhones([])) {
    const bytecode = megabytes([bundle]);
    const assetSize = megabytes([...new Set(assets.map((asset) => asset.path))]);
    console.log(`${platform}: ${bytecode.toFixed(2)} MB of bytecode, ${assetSize.toFixed(2)} MB of assets`);
    if (bytecode > BUDGET_MB.bytecode || assetSize > BUDGET_MB.assets)
      throw new Error(`The ${platform} export is over its budget`);
  }
}

runCommand(async () => {
  await checkSources();
  if (process.platform === 'linux' && process.arch !== 'x64')
    console.log('Sizes not checked: Hermes has no compiler for this processor.');
  else await checkSizes();
});
