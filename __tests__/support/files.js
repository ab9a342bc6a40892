import { device } from './device';

/** expo-file-system's File and Directory, kept in memory. */
export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get contents() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {
    if (this.exists) throw new Error('Already exists');
  }
  delete() {
    if (!this.exists) throw new Error('Does not exist');
    for (const uri of this.contents) device.files.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return device.files.has(this.uri);
  }
  write(text) {
    device.files.set(this.uri, text);
  }
  textSync() {
    return device.files.get(this.uri);
  }
  async move(target, { overwrite } = {}) {
    if (!this.exists || (target.exists && !overwrite)) throw new Error('Cannot move');
    target.write(this.textSync());
    device.files.delete(this.uri);
  }
}
