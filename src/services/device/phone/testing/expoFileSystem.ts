// expo-file-system's interface over a temporary folder on this computer.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const root = fs.mkdtempSync(path.join(os.tmpdir(), 'docketwell-phone-'));

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }
}

export class File extends Entry {
  static createDownloadTask = jest.fn();

  get size() {
    return fs.statSync(this.uri).size;
  }

  get extension() {
    return path.extname(this.uri);
  }

  async copy(target, { overwrite } = {}) {
    await fs.promises.copyFile(this.uri, target.uri, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(target) {
    await fs.promises.rename(this.uri, target.uri);
    this.uri = target.uri;
  }
}

export const Paths = { cache: new Directory(root, 'cache'), document: new Directory(root, 'documents') };
