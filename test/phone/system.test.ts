import {launch, SYSTEMS} from './launch';

describe.each(SYSTEMS)('the system on %s', os => {
  it("lists the user's languages in order", () => {
    const {phone, native} = launch(os);
    native.RNLocalize.getLocales.mockReturnValue([
      {languageCode: 'zh', languageTag: 'zh-Hans-CN'},
      {languageCode: 'en', languageTag: 'en-GB'},
    ]);
    expect(phone.system.languages()).toEqual(['zh-Hans-CN', 'en-GB']);
  });

  it.each([
    ['dark', 'dark'],
    ['light', 'light'],
    ['system', 'unspecified'],
  ] as const)('passes mode %s to Appearance as %s', (mode, expected) => {
    const {phone, reactNative} = launch(os);
    const setColorScheme = jest.spyOn(reactNative.Appearance, 'setColorScheme');
    phone.system.setColorScheme(mode);
    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });

  it('keeps the screen on until the last holder lets go', () => {
    const {phone, native} = launch(os);
    const {activate, deactivate} = native.ReactNativeKCKeepAwake;
    const releaseFirst = phone.system.keepAwake();
    const releaseSecond = phone.system.keepAwake();
    expect(activate).toHaveBeenCalled();
    releaseFirst();
    releaseFirst();
    expect(deactivate).not.toHaveBeenCalled();
    releaseSecond();
    expect(deactivate).toHaveBeenCalledTimes(1);
  });

  it('reports leaving the app, but not a passing overlay', () => {
    const {phone, reactNative} = launch(os);
    const listener = jest.fn();
    phone.system.onBackground(listener);
    const {calls} = jest.mocked(reactNative.AppState.addEventListener).mock;
    for (const state of ['inactive', 'active', 'background'] as const) {
      calls.forEach(([, onChange]) => onChange(state));
    }
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('consumes a press of the back button', () => {
    const {phone, reactNative} = launch(os);
    const addListener = jest.spyOn(reactNative.BackHandler, 'addEventListener');
    const listener = jest.fn();
    phone.system.onBackButton(listener);
    const [, handlePress] = addListener.mock.calls[0]!;
    expect(handlePress({type: 'hardwareBackPress', timeStamp: 0})).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports audio interruptions until unsubscribed', () => {
    const {phone, native} = launch(os);
    const listener = jest.fn();
    const unsubscribe = phone.system.onAudioInterruption(listener);
    native.StartAudio.onInterruption.emit();
    unsubscribe();
    native.StartAudio.onInterruption.emit();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
