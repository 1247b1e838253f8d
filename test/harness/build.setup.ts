import {execSync} from 'node:child_process';
import {test as setup} from '@playwright/test';

setup(
  'the production server builds',
  () => void execSync('npm run build -w server', {stdio: 'pipe'}),
);
