import {launch, nativeError, settle, SYSTEMS} from './launch';

describe.each(SYSTEMS)('the accelerometer on %s', os => {
  const g = os === 'android' ? 9.80665 : 1;
  const reading = {x: g / 2, y: 0, z: -g, timestamp: 81234.625};

  function subscribed() {
    const {phone, native, emit} = launch(os);
    const onSample = jest.fn();
    return {
      phone,
      sensor: native.RNSensorsAccelerometer,
      onSample,
      unsubscribe: phone.accelerometer.subscribe(onSample, jest.fn()),
      shake: () => emit('RNSensorsAccelerometer', reading),
    };
  }

  it('asks for 5 ms before it starts', async () => {
    const {sensor} = subscribed();
    expect(sensor.setUpdateInterval).toHaveBeenCalledWith(5);
    expect(sensor.startUpdates).not.toHaveBeenCalled();
    await settle();
    expect(sensor.startUpdates).toHaveBeenCalledTimes(1);
  });

  it('gives g and the fractional stamp, until unsubscribed', async () => {
    const {sensor, onSample, unsubscribe, shake} = subscribed();
    await settle();
    await shake();
    unsubscribe();
    await shake();
    expect(onSample.mock.calls).toEqual([
      [{at: 81234.625, x: 0.5, y: 0, z: -1}],
    ]);
    expect(sensor.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it('stays off when cancelled at once, and works the next time', async () => {
    const {phone, sensor, onSample, unsubscribe, shake} = subscribed();
    unsubscribe();
    await settle();
    expect(sensor.startUpdates).not.toHaveBeenCalled();

    phone.accelerometer.subscribe(onSample, jest.fn());
    await settle();
    await shake();
    expect(onSample).toHaveBeenCalledTimes(1);
  });

  it('can be polled without starting it or asking the phone again', async () => {
    const {phone, native} = launch(os);
    expect(await phone.accelerometer.isPresent()).toBe(true);
    expect(await phone.accelerometer.isPresent()).toBe(true);
    expect(native.RNSensorsAccelerometer.isAvailable).toHaveBeenCalledTimes(1);
    expect(native.RNSensorsAccelerometer.startUpdates).not.toHaveBeenCalled();
  });

  it('reports a missing sensor', async () => {
    const {phone, native} = launch(os);
    native.RNSensorsAccelerometer.isAvailable.mockRejectedValue(
      nativeError(os === 'ios' ? '-1' : 'EUNSPECIFIED'),
    );
    const onError = jest.fn();
    phone.accelerometer.subscribe(jest.fn(), onError);
    expect(await phone.accelerometer.isPresent()).toBe(false);
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
