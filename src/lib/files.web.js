// Files in a browser: an export is a download, and a picked file is read where it lies.
import { getDocumentAsync } from 'expo-document-picker';

export const files = {
  async shareText(name, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async readPicked(read) {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.length) return null;
    const [{ file, uri }] = assets;
    URL.revokeObjectURL(uri);
    return read({ size: file.size, text: () => file.text() });
  },

  async clearCopies() {},
};
