import type {Files} from '../../src/device/types';

/** A download and a file input, in place of the system's file dialog. */
export const browserFiles: Files = {
  async save({name, mimeType, parts}) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([...parts], {type: mimeType}));
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? {sizeBytes: file.size, readText: () => file.text()} : null,
        );
      };
      input.click();
    }),
};
