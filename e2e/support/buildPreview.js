import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY, VITE_CONFIG, assertServerPackagesInstalled } from '../../dev/localServer';
import { VITE } from './servers';
import { EXTERNAL_PREVIEW_URL } from './settings';

export default function buildPreview() {
  assertServerPackagesInstalled();
  if (!EXTERNAL_PREVIEW_URL) {
    execFileSync(VITE, ['build', '--config', VITE_CONFIG, '--logLevel', 'error'], {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
    });
  }
}
