export class MemoryStorage {
  readonly items = new Map();

  async getItem(key) {
    return this.items.get(key) ?? null;
  }

  async setItem(key, value) {
    this.items.set(key, value);
  }

  async removeItem(key) {
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }
}
