// Builds and opens files with Node's crypto module from docs/backup-format.md alone, so these
// tests fail if the app and the document diverge.

import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import {
  buildPhotoSession,
  createBackupBytes,
  createPhotoContext,
  previewBytes,
  RECOVERY_KEY,
} from '@tests/support/backups';
import { createTestContext } from '@tests/support/createTestContext';

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function deriveKey(header: Buffer): Buffer {
  return Buffer.from(
    hkdfSync('sha256', RECOVERY_KEY, header.subarray(12), 'stipple backup v1', 32),
  );
}

function encodeEntry(name: string, value: unknown, declaredLength?: number): Buffer {
  const content = Buffer.from(value === undefined ? '' : JSON.stringify(value));
  const length = encodeUint32(declaredLength ?? content.length);
  return Buffer.concat([Buffer.of(name.length), Buffer.from(name), length, content]);
}

/** The header, then one frame for each plaintext. */
function encryptFrames(plaintexts: Buffer[], containerVersion = 1): Buffer[] {
  const header = Buffer.concat([
    Buffer.from('STIPPLEB'),
    encodeUint32(containerVersion),
    randomBytes(32),
  ]);
  const frames = plaintexts.map((plaintext, index) => {
    const flag = Buffer.of(index === plaintexts.length - 1 ? 1 : 0);
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', deriveKey(header), nonce);
    cipher.setAAD(Buffer.concat([header, encodeUint32(index), flag]));
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat([flag, encodeUint32(plaintext.length + 28), ...parts]);
  });
  return [header, ...frames];
}

function decryptFrames(file: Buffer): Buffer[] {
  const header = file.subarray(0, 44);
  const plaintexts: Buffer[] = [];
  for (let offset = 44; offset < file.length; offset += 5 + file.readUInt32BE(offset + 1)) {
    const flag = file.subarray(offset, offset + 1);
    const sealed = file.subarray(offset + 5, offset + 5 + file.readUInt32BE(offset + 1));
    const decipher = createDecipheriv('aes-256-gcm', deriveKey(header), sealed.subarray(0, 12));
    decipher.setAAD(Buffer.concat([header, encodeUint32(plaintexts.length), flag]));
    decipher.setAuthTag(sealed.subarray(-16));
    plaintexts.push(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]));
  }
  return plaintexts;
}

const MANIFEST = encodeEntry('manifest', { formatVersion: 1, createdAt: 1_800_000_000_000 });
const END = encodeEntry('end', undefined);
const SESSION = buildPhotoSession('first');
const SESSIONS = encodeEntry('records/sessions', [SESSION]);
const PHOTO = encodeEntry('photos/full/first.jpg', 'content');

async function previewParts(parts: Buffer[], recoveryKey = RECOVERY_KEY) {
  return previewBytes(await createTestContext(), new Uint8Array(Buffer.concat(parts)), recoveryKey);
}

test('an independent reader finds the documented entries, and no device state', async () => {
  const file = await createBackupBytes(await createPhotoContext({ first: [1, 2, 3] }));
  const entryNames = decryptFrames(Buffer.from(file)).map((plaintext) =>
    plaintext.toString('ascii', 1, 1 + plaintext.readUInt8(0)),
  );
  expect(entryNames).toEqual([
    'manifest',
    'records/treatmentTypes',
    'records/sessions',
    'records/settings',
    'photos/full/first.jpg',
    'photos/thumbnail/first.jpg',
    'end',
  ]);
});

test('reads the file of an independent writer', async () => {
  expect(await previewParts(encryptFrames([MANIFEST, SESSIONS, PHOTO, END]))).toMatchObject({
    createdAt: 1_800_000_000_000,
    backupCounts: { sessions: 1, photos: 1 },
    missingPhotoCount: 0,
  });
});

test('reports a wrong code', async () => {
  await expect(
    previewParts(encryptFrames([MANIFEST, END]), new Uint8Array(16)),
  ).rejects.toMatchObject({ reason: 'wrongCode' });
});

test('reports a file of another kind', async () => {
  await expect(previewParts([Buffer.from('Date,Dose\n2027-01-11,5')])).rejects.toMatchObject({
    reason: 'notABackup',
  });
});

test.each([
  ['container', encryptFrames([MANIFEST, END], 2)],
  ['record format', encryptFrames([encodeEntry('manifest', { formatVersion: 1000 }), END])],
])('reports a newer %s version', async (_, parts) => {
  await expect(previewParts(parts)).rejects.toMatchObject({ reason: 'newerVersion' });
});

describe('reports as damaged', () => {
  const parts = encryptFrames([MANIFEST, SESSIONS, PHOTO, END]);
  const selectParts = (indexes: number[]) => indexes.flatMap((index) => parts[index] ?? []);

  test.each([
    ['a removed frame', selectParts([0, 1, 2, 4])],
    ['reordered frames', selectParts([0, 1, 3, 2, 4])],
    ['a repeated frame', selectParts([0, 1, 2, 2, 3, 4])],
    ['trailing data', [...parts, Buffer.of(0)]],
    ['a frame above 1 MiB', [...selectParts([0]), Buffer.of(0), encodeUint32(1_048_577)]],
    ['a missing manifest', encryptFrames([SESSIONS, END])],
    ['a missing end entry', encryptFrames([MANIFEST, SESSIONS])],
    ['an entry after the end entry', encryptFrames([MANIFEST, END, SESSIONS])],
    ['an entry that exceeds its length', encryptFrames([encodeEntry('manifest', {}, 1), END])],
  ])('%s', async (_, damagedParts) => {
    await expect(previewParts(damagedParts)).rejects.toMatchObject({ reason: 'damaged' });
  });
});

describe('reports as invalid', () => {
  const photos = SESSION.photos.map((photo) => ({ ...photo, filePath: '../first.jpg' }));

  test.each([
    ['a negative dose', [encodeEntry('records/sessions', [{ ...SESSION, dose: -5 }])]],
    ['a duplicate id', [SESSIONS, SESSIONS]],
    ['records that are not JSON', [encodeEntry('records/sessions', undefined)]],
    ['device state', [encodeEntry('records/deviceState', [{ id: 'deviceState' }])]],
    ['a photo record with a path', [encodeEntry('records/sessions', [{ ...SESSION, photos }])]],
    ['a photo entry with a path', [SESSIONS, encodeEntry('photos/full/../first.jpg', 'content')]],
    ['a photo that no session references', [PHOTO]],
    ['a repeated photo', [SESSIONS, PHOTO, PHOTO]],
    ['an entry above 32 MiB', [SESSIONS, encodeEntry('photos/full/first.jpg', '', 2 ** 32 - 1)]],
  ])('%s', async (_, entries) => {
    await expect(previewParts(encryptFrames([MANIFEST, ...entries, END]))).rejects.toMatchObject({
      reason: 'invalidRecord',
    });
  });
});
