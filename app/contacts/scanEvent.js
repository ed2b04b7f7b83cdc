/** Returns the meeting details for a scan made `today`. An event set on an earlier day is over. */
export function getScanEvent({ scanEvent }, today) {
  if (scanEvent?.setOn !== today) return { metAt: '', metOn: today, tagIds: [] };
  const { metAt, metOn, tagIds } = scanEvent;
  return { metAt, metOn: metOn ?? today, tagIds };
}
