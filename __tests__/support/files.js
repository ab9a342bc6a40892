import { device } from './device';

/** expo-file-system's File, kept in memory. */
export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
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
