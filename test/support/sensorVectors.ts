import { convertToRadians } from '../../src/lib/angles';

function rotatePair(a: number, b: number, angleDeg: number) {
  const angleRad = convertToRadians(angleDeg);
  return [
    a * Math.cos(angleRad) + b * Math.sin(angleRad),
    b * Math.cos(angleRad) - a * Math.sin(angleRad),
  ];
}

/** Returns what the sensors read when the phone is yawed, then pitched up, then rolled. */
export function buildSensorVectors({
  headingDeg,
  pitchDeg = 0,
  rollDeg = 0,
  inclinationDeg = 66,
  strengthMicrotesla = 48,
}) {
  function convertToDeviceAxes(north: number, up: number) {
    const [yawedX, yawedY] = rotatePair(0, north, -headingDeg);
    const [y, pitchedZ] = rotatePair(yawedY, up, pitchDeg);
    const [z, x] = rotatePair(pitchedZ, yawedX, rollDeg);
    return { x, y, z };
  }
  const [fieldNorth, fieldUp] = rotatePair(strengthMicrotesla, 0, inclinationDeg);
  return {
    gravity: convertToDeviceAxes(0, 1),
    magneticField: convertToDeviceAxes(fieldNorth, fieldUp),
  };
}
