import { findSiteByName } from './findSiteByName';
import { getPointLabel } from './sites';

test.each([
  ['Stomach - Upper Left', 'Left upper abdomen'],
  ['RLQ', 'Right lower abdomen'],
  ['left abdomen', 'Left abdomen'],
  ['Right Thigh', 'Right thigh'],
  ['L delt', 'Left deltoid'],
  ['Arm - Left', 'Left upper arm'],
  ['back of right arm', 'Right upper arm (back)'],
  ['left ventro-gluteal', 'Left ventrogluteal'],
  ['right butt cheek', 'Right glute'],
  ["left crow's feet", 'Left crow’s feet'],
  ['forehead', 'Centre forehead'],
  ['upper lip', 'Lips'],
  ['Left thigh (back)', 'Left thigh (back)'],
])('"%s" is %s', (text, expectedLabel) => {
  const site = findSiteByName(text);
  expect(site && getPointLabel(site)).toBe(expectedLabel);
});

test.each(['thigh', 'stomach', 'left and right thigh'])(
  'the side of "%s" is not guessed',
  (text) => {
    expect(findSiteByName(text)).toBeUndefined();
  },
);

test.each(['', 'left', 'pharmacy'])('"%s" names no zone', (text) => {
  expect(findSiteByName(text)).toBeUndefined();
});
