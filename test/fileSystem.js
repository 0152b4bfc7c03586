// A stand-in for expo-file-system, written from its Kotlin and Swift: a write is not atomic, a move
// will not overwrite unasked, and Expo Go may not touch what is outside the project's folders.
import { phone } from './phone';

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

function change(apply) {
  phone.fileChangesLeft -= 1;
  if (phone.fileChangesLeft < 0) throw new Error('Cut off');
  apply();
}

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
    change(() => phone.files.set(this.uri, ''));
  }
  write(text) {
    change(() => phone.files.set(this.uri, text.slice(0, text.length / 2)));
    change(() => phone.files.set(this.uri, text));
  }
  async text() {
    if (this.uri.startsWith('file:///unscoped/')) throw new Error("Missing 'READ' permission");
    return phone.files.get(this.uri);
  }
  moveSync(to, { overwrite } = {}) {
    if (to instanceof Directory && !to.exists) throw new Error('No such folder');
    const uri = to instanceof Directory ? uriOf([to, this.name]) : to.uri;
    if (phone.files.has(uri)) {
      if (!overwrite) throw new Error('The destination exists');
      change(() => phone.files.delete(uri));
    }
    change(() => phone.files.set(uri, phone.files.get(this.uri)).delete(this.uri));
    this.uri = uri;
  }
  delete() {
    change(() => phone.files.delete(this.uri));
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
    return phone.folders.has(this.uri) || this.list().length > 0;
  }
  list() {
    const inside = [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => new File(uri));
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
