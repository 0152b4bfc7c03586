// Files in a browser: an export is a download, and a picked file is read where it lies.
import { getDocumentAsync } from 'expo-document-picker';
import { FILE_TYPES } from './fileTypes';

export const files = {
  async share({ name, type, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[type].mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickText(checkSize) {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.length) return null;
    const [{ file, uri }] = assets;
    URL.revokeObjectURL(uri);
    checkSize(file.size);
    return file.text();
  },

  async clearCopies() {},
};
