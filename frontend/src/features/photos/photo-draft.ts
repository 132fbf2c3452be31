import { SECOND_MS } from '@packhorn/domain/constants';
import type { PixelSize } from '@packhorn/domain/geo/mercator';
import type { Position } from '@packhorn/domain/geo/position';
import { type Crop, getUploadSize, roundCrop } from '@packhorn/domain/photos/crop';
import { NOT_AN_IMAGE_MESSAGE, requireAllowedSize } from '@packhorn/domain/photos/photo';
import { readPhotoMetadata } from '@packhorn/domain/photos/photo-metadata';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { UserError } from '@packhorn/domain/user-error';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { getNow } from '@/platform/clock';
import { readImageBytes } from '@/platform/media/image-files';

/** How far a device fix may be from the moment of a camera shot and still give its position. */
const MAX_FIX_TIME_DIFFERENCE_MS = 60 * SECOND_MS;
const IOS_PICKER_DISMISSAL_MS = 500;
const JPEG_QUALITY = 0.85;

/** With these options the picker returns the original file, whose metadata is intact. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

export type PhotoSource = 'camera' | 'library';

/** An image that has been picked but not posted. */
export interface PhotoDraft {
  source: PhotoSource;
  uri: string;
  /** After the EXIF orientation is applied. */
  size: PixelSize;
  /** From the image's metadata. */
  position: Position | null;
  takenAt: number;
}

function throwNotAnImage(cause: unknown): never {
  throw new UserError(NOT_AN_IMAGE_MESSAGE, { cause });
}

async function pickAsset(source: PhotoSource): Promise<ImagePickerAsset | undefined> {
  if (source === 'library') {
    return (await launchImageLibraryAsync(PICKER_OPTIONS).catch(throwNotAnImage)).assets?.[0];
  }
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new UserError("Allow Packhorn to use the camera in your phone's Settings.");
  }
  return (await launchCameraAsync(PICKER_OPTIONS)).assets?.[0];
}

/** On iOS the picker returns while it is still closing, and no modal can be presented until it has closed. */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
}

async function measureUprightSize(uri: string): Promise<PixelSize> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().catch(throwNotAnImage);
  const size = { width: image.width, height: image.height };
  image.release();
  context.release();
  return size;
}

/** Resolves to null when the user cancels. `timeZone` applies to an EXIF time that has no offset. */
export async function pickPhotoDraft(source: PhotoSource, timeZone: string): Promise<PhotoDraft | null> {
  const asset = await pickAsset(source);
  if (!asset) return null;
  requireAllowedSize(asset.fileSize ?? 0);
  const now = getNow();
  const metadata = readPhotoMetadata(await readImageBytes(asset.uri), timeZone);
  const [size] = await Promise.all([measureUprightSize(asset.uri), waitForPickerDismissal()]);
  return {
    source,
    uri: asset.uri,
    size,
    position: metadata.position,
    takenAt: source === 'camera' ? now : Math.max(0, Math.min(metadata.takenAt ?? now, now)),
  };
}

/** A library photo never takes the device's position, because its owner may be at home by then. */
export function getDraftPosition(draft: PhotoDraft, deviceFix: Fix | null): Position | null {
  if (draft.position || draft.source === 'library' || !deviceFix) return draft.position;
  const isFixRecent = Math.abs(deviceFix.t - draft.takenAt) <= MAX_FIX_TIME_DIFFERENCE_MS;
  return isFixRecent ? { lat: deviceFix.lat, lng: deviceFix.lng } : null;
}

/** Resolves to the URI of an upright, cropped and resized JPEG without metadata. */
export async function encodeDraft(draft: PhotoDraft, crop: Crop): Promise<string> {
  const { x, y, width, height } = roundCrop(crop, draft.size);
  const context = ImageManipulator.manipulate(draft.uri);
  context.crop({ originX: x, originY: y, width, height }).resize(getUploadSize({ width, height }));
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}
