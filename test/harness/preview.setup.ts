import {test as setup} from '@playwright/test';
import {buildPreview} from '../../dev/preview';

setup('the preview compiles', () => buildPreview('production'));
