import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';

import type { FilePicker } from '../fileSharing';

export const filePicker: FilePicker = {
  async pickFiles({ kind, allowsMultiple = false }) {
    try {
      const files = await pick({
        type: kind === 'pdf' ? types.pdf : types.allFiles,
        allowMultiSelection: allowsMultiple,
      });
      return files.map(({ uri, name, size }) => ({
        uri,
        name: name ?? 'Untitled',
        byteCount: size,
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
