// Opens the system's share sheet on a JSON file.
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Refusal } from '../journal/Refusal';

export async function shareFile(path) {
  if (!(await isAvailableAsync())) {
    throw new Refusal("Couldn't export: sharing isn't available on this phone.");
  }
  await shareAsync(path, { mimeType: 'application/json', UTI: 'public.json' });
}
