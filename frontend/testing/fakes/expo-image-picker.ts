export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

/** What the user will do. A null `asset` is a cancellation. */
export const pickerState = { asset: null, allowsCamera: true };

export const requestCameraPermissionsAsync = async () => ({ granted: pickerState.allowsCamera });

export async function launchImageLibraryAsync({ quality, allowsEditing, preferredAssetRepresentationMode }) {
  if (quality !== 1 || allowsEditing || preferredAssetRepresentationMode !== 'current') {
    throw new Error('With these options iOS encodes the image again and drops its metadata.');
  }
  return pickerState.asset
    ? { canceled: false, assets: [pickerState.asset] }
    : { canceled: true, assets: null };
}

export async function launchCameraAsync(options) {
  if (!pickerState.allowsCamera) throw new Error('The camera permission is not granted.');
  return launchImageLibraryAsync(options);
}
