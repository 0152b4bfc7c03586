// A stand-in for expo-file-system, written from its Kotlin and Swift: a write is not atomic, a move
// will not overwrite unasked, and Expo Go may not touch what is outside the project's folders.
import { isUtf8 } from 'node:buffer';
import { Platform } from 'react-native';
import { onDisk, phone } from './phone';

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

const urisIn = (folder) =>
  [...phone.files.keys()].filter((uri) => uri.startsWith(`${folder.uri}/`));

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split('/').pop();
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? null;
  }
  create() {
    onDisk(() => phone.files.set(this.uri, ''));
  }
  write(text) {
    onDisk(() => phone.files.set(this.uri, text.slice(0, text.length / 2)));
    onDisk(() => phone.files.set(this.uri, text));
  }
  async bytes() {
    if (this.uri.startsWith('file:///unscoped/')) throw new Error("Missing 'READ' permission");
    return onDisk(() => Buffer.from(phone.files.get(this.uri)));
  }
  async text() {
    const bytes = await this.bytes();
    if (Platform.OS === 'ios' && !isUtf8(bytes)) throw new Error('Unknown text encoding');
    return String(bytes);
  }
  moveSync(to, { overwrite } = {}) {
    if (to instanceof Directory && !to.exists) throw new Error('No such folder');
    const uri = to instanceof Directory ? uriOf([to, this.name]) : to.uri;
    if (phone.files.has(uri)) {
      if (!overwrite) throw new Error('The destination exists');
      onDisk(() => phone.files.delete(uri));
    }
    onDisk(() => phone.files.set(uri, phone.files.get(this.uri)).delete(this.uri));
    this.uri = uri;
  }
  delete() {
    onDisk(() => phone.files.delete(this.uri));
  }
}

export class Directory {
  static async pickDirectoryAsync() {
    if (phone.pickedFolder) return new Directory(phone.pickedFolder);
    throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  }
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return phone.folders.has(this.uri) || urisIn(this).length > 0;
  }
  list() {
    return onDisk(() => urisIn(this).map((uri) => new File(uri)));
  }
  create() {
    phone.folders.add(this.uri);
  }
  createFile(name) {
    const file = new File(this, name);
    file.create();
    return file;
  }
  delete() {
    this.list().forEach((file) => file.delete());
    phone.folders.delete(this.uri);
  }
}
