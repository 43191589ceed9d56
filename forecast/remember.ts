type Memory<K, V> = { get: (key: K) => V | undefined; set: (key: K, value: V) => unknown };

/** The value kept for `key`, which is made on first use. */
export function remember<K, V>(memory: Memory<K, V>, key: K, make: () => NoInfer<V>): V {
  const value = memory.get(key) ?? make();
  memory.set(key, value);
  return value;
}
