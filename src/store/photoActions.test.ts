import { DAY_MS } from '@/domain/localDate';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createTestContext } from '@tests/support/createTestContext';
import { buildPhoto } from '@tests/support/photoFixtures';
import { buildSession, buildVial, NOW } from '@tests/support/records';

import { addSessionPhotos, importPhotos } from './photoActions';

const IMAGE_URI = 'data:image/jpeg;base64,/9g=';
const DETAILS = { kind: 'after', area: 'face', takenAt: NOW } as const;

test.each([
  ['its own date', NOW - 30 * DAY_MS, NOW - 30 * DAY_MS],
  ['the default date when it has none', undefined, NOW],
  ['the default date when its own is in the future', NOW + 30 * DAY_MS, NOW],
])('importPhotos gives an image %s', async (_, takenAt, expectedTakenAt) => {
  const { photos } = await importPhotos(
    createFakeServices(),
    [{ uri: IMAGE_URI, takenAt }],
    DETAILS,
  );

  expect(photos).toMatchObject([{ takenAt: expectedTakenAt }]);
});

test('importPhotos continues after an unreadable image', async () => {
  const images = [{ uri: 'unreadable' }, { uri: IMAGE_URI }];

  const { photos, errors } = await importPhotos(createFakeServices(), images, DETAILS);

  expect([photos.length, errors.length]).toEqual([1, 1]);
});

test('addSessionPhotos changes nothing but the photos and updatedAt', async () => {
  const vial = buildVial();
  const session = buildSession({ occurredAt: NOW - 21 * DAY_MS, dose: 0.25 }, vial);
  const context = await createTestContext({ vials: [vial], sessions: [session] });

  await addSessionPhotos(context, session.id, [buildPhoto('added')]);

  expect(context.store.getState().sessions.records).toEqual([
    { ...session, photos: [buildPhoto('added')], updatedAt: NOW },
  ]);
});
