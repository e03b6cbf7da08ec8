export const calendar = {
  nothing: 'Nothing on this day',
  checkedIn: 'Checked in',
  addDay: 'Add a day',
  addMemory: 'Add a memory',
};
