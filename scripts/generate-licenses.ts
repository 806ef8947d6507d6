import { writeFileSync } from 'node:fs';
import { createLicenseList, LICENSE_LIST_PATH } from './license-list';
import { exportNativeBundles } from './native-bundles';

writeFileSync(LICENSE_LIST_PATH, createLicenseList(exportNativeBundles()));
