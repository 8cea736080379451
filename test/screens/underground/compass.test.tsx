import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { buildCave } from '../../support/caveBuilders';
import { pressControl, renderApp } from '../../support/renderApp';
import { buildTripCave } from '../../support/sessionBuilders';
import { advanceTime, expectNoText, expectText, openNavigate } from '../../support/sessionScreens';

jest.useFakeTimers();

const SAMPLE_INTERVAL_MS = 20;

type HeadingArguments = Parameters<FakeServices['motionSensors']['emitHeading']>;

/** Emits samples for a second, which is long enough for the filter to settle. */
async function holdHeading({ motionSensors }: FakeServices, ...heading: HeadingArguments) {
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += SAMPLE_INTERVAL_MS) {
    await act(async () => motionSensors.emitHeading(...heading));
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
}

function getFaceRotationDeg() {
  const { transform } = getAnimatedStyle(screen.getByTestId('dial-face'));
  return parseFloat(transform[0].rotate);
}

describe('Compass screen', () => {
  async function openCompass() {
    const app = await renderApp();
    await pressControl('Compass');
    return app;
  }

  test('shows the heading and the calibration prompt', async () => {
    const { services } = await openCompass();
    await holdHeading(services, 212);

    expectText('212°');
    expectText('South-west');
    expectText('Calibrate the compass');
  });

  test('a 120 µT field warns although the sensor reports high accuracy', async () => {
    const { services } = await openCompass();
    await holdHeading(services, 90, { strengthMicrotesla: 120, isAccuracyLow: false });

    expectText('Magnetic interference');
    expect(screen.queryByTestId('north-needle')).toBeNull();
  });

  test('low accuracy warns', async () => {
    const { services } = await openCompass();
    await holdHeading(services, 90, { isAccuracyLow: true });

    expectText('Magnetic interference');
  });

  test('a stale reading is not shown', async () => {
    const { services } = await openCompass();
    await holdHeading(services, 90);
    expect(screen.getByTestId('north-needle')).toBeOnTheScreen();
    await advanceTime(1500);

    expect(screen.queryByTestId('north-needle')).toBeNull();
    expectNoText('90°');
  });

  test('releases the sensors on leaving', async () => {
    const { services } = await openCompass();
    await pressControl('Go back');

    expect(services.motionSensors.magnetometer.observers.size).toBe(0);
    expect(services.motionSensors.accelerometer.observers.size).toBe(0);
  });
});

describe('dial on Navigate', () => {
  function expectNorthUp() {
    expect(getFaceRotationDeg()).toBeCloseTo(0);
    expect(screen.queryByTestId('turn-wedge')).toBeNull();
    expect(screen.queryByTestId('heading-mark')).toBeNull();
  }

  test('turns against the heading', async () => {
    const { services } = await openNavigate();
    await holdHeading(services, 40);

    expect(getFaceRotationDeg()).toBeCloseTo(-40);
    expect(screen.getByTestId('turn-wedge')).toBeOnTheScreen();
  });

  test('aligns the survey with magnetic north', async () => {
    const cave = buildCave({ northOffsetDeg: 30, declinationDeg: -4 });
    await openNavigate({ caveMap: { ...buildTripCave(), cave } });

    expectText('Walk 10 m, bearing 64°');
    expect(screen.getByTestId('dial-map')).toHaveStyle({ transform: [{ rotate: '-26deg' }] });
  });

  test('is north up without a magnetometer', async () => {
    const services = createFakeServices();
    services.motionSensors.magnetometer.isAvailable = false;
    await openNavigate({ services });

    expectText('No compass: north up');
    expectNorthUp();
  });

  test('returns to north up when the reading goes stale', async () => {
    const { services } = await openNavigate();
    await holdHeading(services, 40);
    await advanceTime(2500);

    expectNorthUp();
  });

  test('returns to north up under interference', async () => {
    const { services } = await openNavigate();
    await holdHeading(services, 40);
    await holdHeading(services, 40, { strengthMicrotesla: 120 });

    expectText('Interference: north up');
    expectNorthUp();
  });

  test('a heading update renders nothing', async () => {
    const { services } = await openNavigate();
    await holdHeading(services, 40);
    // A component that renders gives its children new props objects.
    const listProps = () => screen.root.findAll(() => true).map(element => element.props);
    const propsBefore = listProps();
    await holdHeading(services, 130);

    expect(getFaceRotationDeg()).toBeCloseTo(-130, 1);
    expect(listProps().filter((props, index) => props !== propsBefore[index]).length).toBe(0);
  });
});
