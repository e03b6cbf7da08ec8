/** The Android dialog of @react-native-community/datetimepicker. iOS has an inline view instead. */
export function createTimePickerDouble() {
  const timePicker = {
    /** The timestamp that the user picks. */
    selection: 0,
    install(runtime) {
      runtime.defineTurboModule('RNCTimePicker', {
        platform: 'android',
        asyncFunctions: {
          open: () => ({ action: 'timeSetAction', timestamp: timePicker.selection, utcOffset: 0 }),
        },
      });
      for (const name of ['RNCDatePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
        runtime.defineTurboModule(name, { platform: 'android' });
      }
    },
  };
  return timePicker;
}
