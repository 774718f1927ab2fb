import { Platform, Share } from 'react-native';

export function canShareLink(): boolean {
  return true;
}

/** Opens the system share sheet. Dismissing it is not an error. */
export async function shareLink(url: string, title: string): Promise<void> {
  // Android ignores `url`, and iOS would share the link twice if it were also in `message`.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
}
