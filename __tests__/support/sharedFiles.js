/** The file picker, the cache and the share dialog, with bytes as a phone has them. */
export const shared = (globalThis.sharedFiles ??= { cache: new Map(), sent: [] });

export function resetSharedFiles() {
  Object.assign(shared, { cache: new Map(), sent: [], chosen: null, reads: 0, shareFails: false });
}

/** The reader will choose this file. */
export function choose(content, name = 'backup.json') {
  shared.chosen = { name, bytes: Buffer.from(content) };
}

export const documentPicker = {
  async getDocumentAsync() {
    if (!shared.chosen) return { canceled: true, assets: null };
    const uri = 'file:///cache/picked';
    shared.cache.set(uri, shared.chosen.bytes);
    return { canceled: false, assets: [{ uri, name: shared.chosen.name }] };
  },
};

export const sharing = {
  async shareAsync(uri, options) {
    if (shared.shareFails) throw new Error('No share dialog');
    shared.sent.push({ uri, ...options, text: shared.cache.get(uri).toString() });
  },
};

const base = require('./files');

class Directory {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get exists() {
    return shared.cache.has(this.uri);
  }
  create() {
    if (this.exists) throw new Error('It exists');
    shared.cache.set(this.uri, null);
  }
  delete() {
    for (const uri of shared.cache.keys()) if (uri.startsWith(this.uri)) shared.cache.delete(uri);
  }
}

class File extends base.File {
  get size() {
    return shared.cache.get(this.uri).length;
  }
  async bytes() {
    shared.reads++;
    return shared.cache.get(this.uri);
  }
  write(text) {
    if (this.uri.startsWith(base.Paths.cache)) shared.cache.set(this.uri, Buffer.from(text));
    else super.write(text);
  }
  delete() {
    shared.cache.delete(this.uri);
  }
}

export const fileSystem = { ...base, Directory, File };
