// Props for `confirm` that several screens share.

export const DISCARD_CONFIRMATION = {
  icon: 'pencil-off-outline',
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** The caller adds `title` and `message`. */
export const DELETE_CONFIRMATION = {
  icon: 'trash-can-outline',
  confirmLabel: 'Delete',
  isDestructive: true,
};
