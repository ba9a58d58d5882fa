import { createStorage } from '@/services/Storage';
import { createMemoryKeyValueStore } from '../support/app/memoryStores';

test.each(['€', '😀'])(
  'a large value of %s is stored in entries under 1 MB and read back whole',
  async (character) => {
    const keyValueStore = createMemoryKeyValueStore();
    const storage = createStorage(keyValueStore, 'account');
    const value = character.repeat(700_000);
    await storage.writeValue('large', value);
    expect(
      Math.max(...[...keyValueStore.entries.values()].map((entry) => Buffer.byteLength(entry))),
    ).toBeLessThan(1e6);
    expect((await storage.readValue('large')) === value).toBe(true);

    await storage.writeValue('large', 'small');
    expect(keyValueStore.entries.size).toBe(2);
  },
);
