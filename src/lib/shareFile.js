// Opens the system's share sheet on a JSON file.
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { UserError } from '../journal/errors';

export async function shareFile(path) {
  if (!(await isAvailableAsync())) {
    throw new UserError("Couldn't export: sharing isn't available on this phone.");
  }
  await shareAsync(path, { mimeType: 'application/json', UTI: 'public.json' });
}
