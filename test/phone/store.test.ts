import {launch, nativeError, SYSTEMS} from './launch';

describe.each(SYSTEMS)('the store on %s', os => {
  it('writes, reads and removes a key', async () => {
    const {phone, native} = launch(os);
    const storage = native.RNAsyncStorage;
    await phone.store.set('athletes', '[]');
    expect(storage.legacy_multiSet).toHaveBeenCalledWith([['athletes', '[]']]);
    storage.legacy_multiGet.mockResolvedValue([['athletes', '[]']]);
    expect(await phone.store.get('athletes')).toBe('[]');
    await phone.store.remove('athletes');
    expect(storage.legacy_multiRemove).toHaveBeenCalledWith(['athletes']);
  });

  it('tells a missing key from a failed read', async () => {
    const {phone, native} = launch(os);
    native.RNAsyncStorage.legacy_multiGet
      .mockResolvedValueOnce([['trials', null]])
      .mockRejectedValueOnce(nativeError('Row too big'));
    expect(await phone.store.get('trials')).toBeNull();
    await expect(phone.store.get('trials')).rejects.toThrow('Row too big');
  });
});
