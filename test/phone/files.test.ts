import {Buffer} from 'node:buffer';
import {launch, nativeError, SYSTEMS} from './launch';

const STAGING = '/App Caches/outgoing';
const file = {
  name: 'history.csv',
  mimeType: 'text/csv',
  parts: ['\ufeffname\r\n', 'Zoë\r\n'],
};

describe.each(SYSTEMS)('files on %s', os => {
  function launched() {
    const {phone, native} = launch(os);
    const {FileAccess: disk, RNDocumentPicker: picker} = native;
    const saveDialog =
      os === 'ios' ? picker.writeDocuments : picker.saveDocument;
    const unlinkedAtLaunch = disk.unlink.mock.calls.flat();
    disk.unlink.mockClear();
    return {files: phone.files, disk, picker, saveDialog, unlinkedAtLaunch};
  }

  it('clears at launch what an interrupted save left', () => {
    expect(launched().unlinkedAtLaunch).toEqual([STAGING]);
  });

  it('offers the dialog a staged copy, and deletes it afterwards', async () => {
    const {files, disk, picker, saveDialog} = launched();
    expect(await files.save(file)).toBe(true);
    expect(saveDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///App%20Caches/outgoing/history.csv'],
      fileName: 'history.csv',
      mimeType: 'text/csv',
      copy: true,
    });
    expect(disk.unlink.mock.calls).toEqual([[STAGING]]);
    expect(Math.min(...disk.unlink.mock.invocationCallOrder)).toBeGreaterThan(
      Math.max(...picker.writeDocuments.mock.invocationCallOrder),
    );
  });

  it('writes every byte, the byte-order mark as bytes', async () => {
    const {files, disk} = launched();
    await files.save(file);
    const appends = disk.appendFile.mock.calls;
    const bytes = appends.map(([, data, encoding]) =>
      Buffer.from(data, encoding),
    );
    expect(Buffer.concat(bytes)).toEqual(Buffer.from(file.parts.join('')));
    expect(appends[0][2]).toBe('base64');
  });

  it('leaves no copy when the user backs out', async () => {
    const {files, disk, saveDialog} = launched();
    saveDialog.mockRejectedValue(nativeError('OPERATION_CANCELED'));
    expect(await files.save(file)).toBe(false);
    expect(disk.unlink).toHaveBeenCalledWith(STAGING);
  });

  it('offers no half-written file', async () => {
    const {files, disk, saveDialog} = launched();
    disk.appendFile.mockRejectedValue(nativeError('ENOSPC'));
    await expect(files.save(file)).rejects.toThrow('ENOSPC');
    expect(saveDialog).not.toHaveBeenCalled();
    expect(disk.unlink).toHaveBeenCalledWith(STAGING);
  });

  it('rejects when the copy to the chosen place fails', async () => {
    const {files, picker} = launched();
    picker.writeDocuments.mockResolvedValue([{error: 'No data was copied'}]);
    await expect(files.save(file)).rejects.toThrow('No data was copied');
  });

  it('tells the size of a picked file before reading it in place', async () => {
    const {files, disk, picker} = launched();
    const uri = os === 'ios' ? 'file:///Drive/b.json' : 'content://drive/7';
    picker.pick.mockResolvedValue([{uri, size: 2, type: 'application/json'}]);
    disk.readFile.mockResolvedValue('{}');

    const picked = await files.pick();
    expect(picker.pick.mock.calls[0][0].mode).toBe('open');
    expect(picked?.sizeBytes).toBe(2);
    expect(disk.readFile).not.toHaveBeenCalled();
    expect(await picked?.readText()).toBe('{}');
    expect(disk.readFile).toHaveBeenCalledWith(uri, 'utf8');
    expect(picker.releaseSecureAccess).toHaveBeenCalledWith([uri]);
  });

  it('tells backing out of picking from a failure', async () => {
    const {files, picker} = launched();
    picker.pick.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
    expect(await files.pick()).toBeNull();
    picker.pick.mockRejectedValueOnce(nativeError('NULL_PRESENTER'));
    await expect(files.pick()).rejects.toThrow('NULL_PRESENTER');
  });
});
