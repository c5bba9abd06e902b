type ValueGroup<Value, Item> = { value: Value; items: Item[] };

/** Groups the items for which `getValue` returns values with the same JSON form. */
export function groupByValue<Value, Item>(
  items: Item[],
  getValue: (item: Item) => Value,
): ValueGroup<Value, Item>[] {
  const groups = new Map<string, ValueGroup<Value, Item>>();
  for (const item of items) {
    const value = getValue(item);
    const key = JSON.stringify(value);
    const group = groups.get(key) ?? { value, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}
