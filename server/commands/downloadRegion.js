import path from 'node:path';
import { downloadRegion } from '#region/download/index.js';
import { readSettings } from '../base/settings.js';
import { SetupError } from '../base/setupError.js';
import { progressDisplay } from './progress.js';

export async function run([folder = process.env.REGION_DIR]) {
  if (!folder) throw new SetupError('Name the folder to fill: download-region <folder>');
  const targetDir = path.resolve(folder);
  const progress = progressDisplay('Fetching the region');
  const cacheDir = readSettings('local').regionCacheDir;
  await downloadRegion({ targetDir, cacheDir, onProgress: progress.update }).finally(progress.end);
  console.log(`The region is ready. Start the service with REGION_DIR=${targetDir}`);
}
