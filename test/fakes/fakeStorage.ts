import type { Keystore } from '../../src/ports/keystore';
import type { KeyValueStorage } from '../../src/ports/keyValueStorage';

class FakeStringStore {
  readonly entries = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;
  writeCount = 0;

  protected async readValue(key: string): Promise<string | null> {
    if (this.shouldFailReads) {
      throw new Error(`Read of key ${key} failed`);
    }
    return this.entries.get(key) ?? null;
  }

  protected async writeValue(key: string, value: string): Promise<void> {
    if (this.shouldFailWrites) {
      throw new Error(`Write of key ${key} failed: the disk is full`);
    }
    this.writeCount += 1;
    this.entries.set(key, value);
  }
}

export class FakeKeyValueStorage extends FakeStringStore implements KeyValueStorage {
  getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.writeValue(key, value);
  }
}

export class FakeKeystore extends FakeStringStore implements Keystore {
  getEntry(name: string): Promise<string | null> {
    return this.readValue(name);
  }

  setEntry(name: string, value: string): Promise<void> {
    return this.writeValue(name, value);
  }

  async deleteEntry(name: string): Promise<void> {
    this.entries.delete(name);
  }
}
