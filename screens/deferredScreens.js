import { createTimeSlicer } from '../domain/catalogue/timeSlices.js';

const AREA_LOADERS = [
  () => require('./account'),
  () => require('./ai'),
  () => require('./contribute'),
  () => require('./library'),
  () => require('./more'),
  () => require('./practice'),
  () => require('./saved'),
  () => require('./subscription'),
  () => require('./tracker'),
  () => require('./videos'),
];

/** Resolves to the screens by name. Evaluating every area in one task would block input. */
export async function loadScreens() {
  const slicer = createTimeSlicer();
  const screens = {};
  for (const loadArea of AREA_LOADERS) {
    Object.assign(screens, loadArea());
    await slicer.yieldIfDue();
  }
  return screens;
}
