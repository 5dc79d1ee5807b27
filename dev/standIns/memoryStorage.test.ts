import { MemoryStorage } from './memoryStorage';

test("fails to read a value above Android's 2 MB row limit", async () => {
  const storage = new MemoryStorage();
  await storage.setItem('key', '가'.repeat(700_000));

  await expect(storage.getItem('key')).rejects.toThrow('Row too big');
});

test('has the total capacity that app.json configures', () => {
  expect(new MemoryStorage().capacityBytes).toBe(192 * 1024 * 1024);
});

test('rejects a write above the capacity and keeps the previous value', async () => {
  const storage = new MemoryStorage();
  storage.capacityBytes = 4;
  await storage.setItem('key', 'abcd');

  await expect(storage.setItem('key', 'abcde')).rejects.toThrow('disk is full');
  expect(await storage.getItem('key')).toBe('abcd');
});

test('frees the bytes of overwritten and removed values', async () => {
  const storage = new MemoryStorage();
  await storage.setItem('first', 'abcd');
  await storage.setItem('second', 'abcd');

  await storage.setItem('first', 'a');
  await storage.multiRemove(['second']);

  expect(storage.usedBytes).toBe(1);
});
