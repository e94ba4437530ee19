// Named entries inside the frames. docs/backup-format.md specifies the layout.

import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { BackupError } from './BackupError';
import { MAX_FRAME_PLAINTEXT_BYTES, type FrameReader, type FrameWriter } from './frames';
import { decodeUint32, encodeUint32, UINT32_BYTES } from './uint32';

/** Bounds the memory of a backup or restore, which holds one entry at a time. */
const MAX_CONTENT_BYTES = 32 * 1024 * 1024;
const END_ENTRY_NAME = 'end';

export interface Entry {
  /** At most 255 ASCII characters. */
  name: string;
  content: Uint8Array;
}

export async function writeEntry(frames: FrameWriter, entry: Entry): Promise<void> {
  const bytes = encodeEntry(entry);
  for (let offset = 0; offset < bytes.length; offset += MAX_FRAME_PLAINTEXT_BYTES) {
    await frames.writeFrame(bytes.slice(offset, offset + MAX_FRAME_PLAINTEXT_BYTES), false);
  }
}

export function writeEndEntry(frames: FrameWriter): Promise<void> {
  return frames.writeFrame(encodeEntry({ name: END_ENTRY_NAME, content: new Uint8Array() }), true);
}

/** Resolves to `undefined` once the end entry, and with it the whole file, has verified. */
export async function readEntry(frames: FrameReader): Promise<Entry | undefined> {
  const entry = await decodeEntry(frames);
  if (entry.name !== END_ENTRY_NAME) return entry;
  if (await frames.readFrame()) throw new BackupError('damaged', 'A frame follows the end entry');
  return undefined;
}

function encodeEntry({ name, content }: Entry): Uint8Array {
  assertContentLength(name, content.length);
  const nameBytes = utf8ToBytes(name);
  const nameLength = Uint8Array.of(nameBytes.length);
  return concatBytes(nameLength, nameBytes, encodeUint32(content.length), content);
}

async function decodeEntry(frames: FrameReader): Promise<Entry> {
  const firstFrame = await readRequiredFrame(frames);
  const nameEnd = 1 + (firstFrame[0] ?? 0);
  const contentStart = nameEnd + UINT32_BYTES;
  if (firstFrame.length < contentStart) {
    throw new BackupError('damaged', `Frame of ${firstFrame.length} bytes holds no entry header`);
  }
  const name = String.fromCharCode(...firstFrame.subarray(1, nameEnd));
  const contentLength = decodeUint32(firstFrame, nameEnd);
  assertContentLength(name, contentLength);

  const content = new Uint8Array(contentLength);
  let chunk = firstFrame.subarray(contentStart);
  let offset = 0;
  while (offset + chunk.length < contentLength) {
    content.set(chunk, offset);
    offset += chunk.length;
    chunk = await readRequiredFrame(frames);
  }
  if (offset + chunk.length > contentLength) {
    throw new BackupError('damaged', `Entry ${name} is longer than its length ${contentLength}`);
  }
  content.set(chunk, offset);
  return { name, content };
}

async function readRequiredFrame(frames: FrameReader): Promise<Uint8Array> {
  const frame = await frames.readFrame();
  if (!frame) throw new BackupError('damaged', 'The final frame precedes the end entry');
  return frame;
}

function assertContentLength(name: string, contentLength: number): void {
  if (contentLength > MAX_CONTENT_BYTES) {
    throw new BackupError(
      'invalidRecord',
      `Entry ${name} has ${contentLength} bytes, above the limit of ${MAX_CONTENT_BYTES}`,
    );
  }
}
