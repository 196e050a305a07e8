import type { FilePicker, Share } from '@/shared/platform/fileSharing';

export const filePicker: FilePicker = {
  pickFiles: ({ kind, allowsMultiple = false }) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = kind === 'pdf' ? 'application/pdf' : '';
      input.multiple = allowsMultiple;
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...(input.files ?? [])].map(file => ({
            uri: URL.createObjectURL(file),
            name: file.name,
            byteCount: file.size,
          })),
        );
      input.click();
    }),
};

/** A download stands in for the share sheet. */
export const share: Share = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};
