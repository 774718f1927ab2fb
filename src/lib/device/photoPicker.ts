import { format } from 'date-fns/format';
import * as ImagePicker from 'expo-image-picker';

import { splitFileName } from '@/src/lib/model/fileNames';

import { PermissionDeniedError, type PickedFile } from './fileTypes';
import { readUriBytes } from './readUri';

/** Keeps a full-resolution camera JPEG under the file size limit. */
const CAMERA_QUALITY = 0.8;

function convertAsset(asset: ImagePicker.ImagePickerAsset, fileName?: string | null): PickedFile {
  const { extension } = splitFileName(asset.fileName ?? asset.uri);
  return {
    name: fileName ?? `Photo ${format(Date.now(), 'yyyy-MM-dd HH.mm.ss')}${extension}`,
    mime: asset.mimeType ?? 'image/jpeg',
    sizeBytes: asset.fileSize ?? 0,
    readBytes: () => readUriBytes(asset.uri),
  };
}

/** Resolves with an empty list when the user cancels. Rejects with PermissionDeniedError. */
export async function pickPhotos(selectionLimit: number): Promise<PickedFile[]> {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('photos');
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit,
    // Converts HEIC, which teammates' browsers cannot display, to JPEG.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) => convertAsset(asset, asset.fileName));
}

/** Resolves with an empty list when the user cancels. Rejects with PermissionDeniedError. */
export async function takePhoto(): Promise<PickedFile[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('camera');
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'], quality: CAMERA_QUALITY });
  return (assets ?? []).map((asset) => convertAsset(asset));
}
