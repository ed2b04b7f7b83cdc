const MIN_ROW_HEIGHT = 60;
const MIN_HEADING_HEIGHT = 40;

/**
 * A contact, or a ContactSection for its heading.
 * @typedef {object} ListItem
 */

export const isContact = (item) => Boolean(item?.id);

/** @returns {ListItem[]} The first `maxCount` items of `sections`. */
export function listItems(sections, maxCount) {
  const items = [];
  for (const section of sections) {
    if (items.length >= maxCount) break;
    items.push(section);
    section.contacts.slice(0, maxCount - items.length).forEach((contact) => items.push(contact));
  }
  return items;
}

/** Returns how many of the first `items` are certain to overflow `height`, or the count of all. */
export function countItemsToFill(items, height) {
  let count = 0;
  for (let filledHeight = 0; filledHeight <= height && count < items.length; count += 1) {
    filledHeight += isContact(items[count]) ? MIN_ROW_HEIGHT : MIN_HEADING_HEIGHT;
  }
  return count;
}
