import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';
import type {Files, FileToSave} from '../types';

// The save dialog copies from a file, so the text is first written here.
const STAGING = `${Dirs.CacheDir}/outgoing`;
const BYTE_ORDER_MARK = {text: '\ufeff', base64: '77u/'};

/** The library rejects when there is nothing to delete. */
export const clearStaging = () => FileSystem.unlink(STAGING).catch(() => {});

async function append(path: string, text: string) {
  // iOS drops this mark from the start of a string on its way to native code.
  const isMarked = text.startsWith(BYTE_ORDER_MARK.text);
  if (isMarked) {
    await FileSystem.appendFile(path, BYTE_ORDER_MARK.base64, 'base64');
  }
  await FileSystem.appendFile(path, isMarked ? text.slice(1) : text);
}

async function stage({name, parts}: FileToSave): Promise<string> {
  const path = `${STAGING}/${name}`;
  await FileSystem.mkdir(STAGING);
  await FileSystem.writeFile(path, '');
  for (const part of parts) {
    await append(path, part);
  }
  return encodeURI(`file://${path}`);
}

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export const files: Files = {
  async save(file) {
    try {
      const saved = await saveDocuments({
        sourceUris: [await stage(file)],
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      }).catch(nullIfCancelled);
      if (saved?.[0].error) {
        throw new Error(saved[0].error);
      }
      return saved !== null;
    } finally {
      await clearStaging();
    }
  },

  async pick() {
    // Opening reads the file where it lies; importing would leave a copy on iOS.
    const picked = await pick({mode: 'open'}).catch(nullIfCancelled);
    if (picked === null) {
      return null;
    }
    const [{uri, size}] = picked;
    return {
      // Some Android providers cannot tell the size.
      sizeBytes: size ?? 0,
      readText: () =>
        FileSystem.readFile(uri).finally(() => releaseSecureAccess([uri])),
    };
  },
};
