import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './device';

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  return file ? { name: file.name, size: file.size ?? 0, uri: file.uri } : null;
}
