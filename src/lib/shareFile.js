// Opens the system's share sheet on a file.
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { UserError } from '../journal/errors';

import { FILE_TYPES } from './fileTypes';

export async function shareFile(path, type) {
  if (!(await isAvailableAsync())) {
    throw new UserError("Couldn't export: sharing isn't available on this phone.");
  }
  await shareAsync(path, FILE_TYPES[type]);
}
