import { test } from '../support/fixtures';
import { MapCanvas, openPickMode } from '../support/MapCanvas';

test('map', async ({ app, page, capture }) => {
  const canvas = new MapCanvas(page);
  await app.open({ sample: 'sixMonths' });
  await app.openTab('Map');
  await app.press(/^Time window/);
  await app.press('365 days', 'radio');
  await capture('map-body');
  await canvas.tapPosition({ x: 0.5275, y: 0.4475 }, 2);
  await capture('map-body-zoomed');

  await app.press('Face', 'radio');
  await canvas.tapPosition({ x: 0.64, y: 0.27 });
  await capture('map-face');
  await app.press(/^All \d+ points here/);
  await capture('map-overlapping-points');
  await app.press('Close');
  await app.press(/^Coverage/);
  await capture('map-coverage');
  await app.press(/^Right forehead/);
  await capture('map-session-detail');
});

test('empty map', async ({ app, capture }) => {
  await app.open({ records: {} });
  await app.openTab('Map');
  await capture('map-empty');
});

test('pick mode', async ({ app, page, capture }) => {
  const canvas = new MapCanvas(page);
  await app.open({ sample: 'sixMonths' });
  await openPickMode(app, 'Muscle relaxant');
  await capture('pick-start');
  await app.press('Mirror', 'checkbox');
  await canvas.tapPosition({ x: 0.6, y: 0.25 });
  await app.typeText('Dose at this point', '2');
  await capture('pick-dose');
  await app.press('Same dose for the next points');
  await canvas.tapPosition({ x: 0.54, y: 0.35 });
  await canvas.tapPosition({ x: 0.66, y: 0.55 });
  await capture('pick-same-dose');
  await app.press('Zone list');
  await capture('pick-zone-list');
  await app.press('Close');
  await app.press('Done');
  await capture('pick-result');
});

test('pick mode on the body', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await openPickMode(app, 'Peptide');
  await new MapCanvas(page).tapPosition({ x: 0.47, y: 0.45 });
  await capture('pick-body');
  await app.press('Rename point');
  await capture('pick-rename');
  await app.press('Close');
  await app.press(/^Total, 1 point/);
  await capture('pick-point-list');
});

test('pick mode for whole zones', async ({ app, page, capture }) => {
  const canvas = new MapCanvas(page);
  await app.open({ records: {} });
  await openPickMode(app, 'Microneedling');
  await app.press('Mirror', 'checkbox');
  await canvas.tapPosition({ x: 0.6, y: 0.25 });
  await canvas.tapPosition({ x: 0.65, y: 0.56 });
  await capture('pick-zones');
});
