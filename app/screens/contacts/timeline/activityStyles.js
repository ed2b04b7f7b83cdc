const ACTIVITY_STYLES = new Map([
  ['meeting', { icon: 'account-multiple', colorName: 'amber' }],
  ['call', { icon: 'phone', colorName: 'blue' }],
  ['email', { icon: 'email-outline', colorName: 'violet' }],
  ['note', { icon: 'note-text-outline', colorName: 'gray' }],
  ['nextStep', { icon: 'check', colorName: 'green' }],
]);

/** Returns { icon, colorName } for an activity type. `colorName` names one of the tag colors. */
export const getActivityStyle = (type) => ACTIVITY_STYLES.get(type) ?? ACTIVITY_STYLES.get('note');
