/** The `open` method of Android's native date and time dialogs. */
export const openPickerDialog = jest.fn();
