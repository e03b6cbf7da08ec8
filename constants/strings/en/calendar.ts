export const calendar = {
  nothing: 'Nothing on this day',
  checkedIn: 'Checked in',
  addDay: 'Add a Day',
  addMemory: 'Add a memory',
};
