import { settleLater } from '../runtime/native-module';

/** The Android dialog of @react-native-community/datetimepicker. iOS has an inline view instead. */
export function createTimePickerDouble() {
  let resolveOpenDialog;

  function openDialog() {
    if (timePicker.selection === null)
      return settleLater((resolve) => (resolveOpenDialog = resolve));
    return { action: 'timeSetAction', timestamp: timePicker.selection, utcOffset: 0 };
  }

  function dismissDialog() {
    resolveOpenDialog?.({ action: 'dismissedAction' });
    resolveOpenDialog = undefined;
  }

  const timePicker = {
    /** The timestamp that the user picks. Null leaves the dialog open. */
    selection: 0,
    isOpen: () => resolveOpenDialog !== undefined,
    install(runtime) {
      runtime.defineTurboModule('RNCTimePicker', {
        platform: 'android',
        asyncFunctions: { open: openDialog, dismiss: dismissDialog },
      });
      for (const name of ['RNCDatePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
        runtime.defineTurboModule(name, { platform: 'android' });
      }
    },
  };
  return timePicker;
}
