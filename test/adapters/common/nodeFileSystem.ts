import fs from 'node:fs';
import path from 'node:path';

/** The used part of expo-file-system over `node:fs`, with paths in the place of URIs. */
export function createNodeFileSystem(documentDirectory) {
  return {
    Directory,
    File,
    FileMode: {
      ReadOnly: fs.constants.O_RDONLY,
      Truncate: fs.constants.O_WRONLY | fs.constants.O_TRUNC,
    },
    Paths: { document: documentDirectory, dirname: path.dirname, join: path.join },
  };
}

class Entry {
  constructor(...segments) {
    this.uri = path.join(...segments);
    this.name = path.basename(this.uri);
  }

  get stats() {
    return fs.statSync(this.uri, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates }) {
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this.uri, name));
  }
}

class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  create({ intermediates }) {
    if (intermediates) {
      fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    }
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }

  async copy(destination, { overwrite }) {
    fs.copyFileSync(this.uri, destination.uri, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  open(mode) {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      readBytes: (byteCount) => {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}
