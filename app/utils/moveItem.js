/** Returns a copy of `items` with the one at `index` moved by `offset`, if that stays in range. */
export function moveItem(items, index, offset) {
  const movedItems = [...items];
  if (items[index + offset]) movedItems.splice(index + offset, 0, ...movedItems.splice(index, 1));
  return movedItems;
}
