/** Returns a function that calls `createValue` on its first call and then reuses the result. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
