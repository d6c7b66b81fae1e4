const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath } = require('node:url');

// The part of expo-file-system that device/ uses, on node:fs. As on iOS, it throws for a missing
// file or parent directory.

class Entry {
  constructor(uri) {
    this.uri = uri;
    this.path = fileURLToPath(uri);
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(`${this.uri}/${name}`));
  }
}

class File extends Entry {
  static openHandleCount = 0;

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  create({ intermediates }) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  async move(destination) {
    fs.renameSync(this.path, destination.path);
  }

  open(mode) {
    const content = fs.readFileSync(this.path);
    File.openHandleCount += 1;
    const handle = {
      offset: 0,
      readBytes: async (length) =>
        new Uint8Array(content.subarray(handle.offset, handle.offset + length)),
      writeBytes: async (bytes) => fs.writeFileSync(this.path, bytes, { flag: mode }),
      close: () => (File.openHandleCount -= 1),
    };
    return handle;
  }
}

/** A test sets `document` and `cache`. */
const Paths = { join: (directory, relativePath) => `${directory.uri}/${relativePath}` };

module.exports = { Directory, File, FileMode: { ReadOnly: 'r', Append: 'a' }, Paths };
