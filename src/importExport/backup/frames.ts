// The encrypted container of a backup. docs/backup-format.md specifies the layout.

import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { NONCE_BYTES, TAG_BYTES, type Cipher, type CipherKey } from '@/services/cipher/Cipher';
import type { FileReader, FileWriter } from '@/services/fileExchange/FileExchange';

import { BackupError } from './BackupError';
import type { RecoveryKey } from './recoveryCode';
import { decodeUint32, encodeUint32, UINT32_BYTES } from './uint32';

const MAGIC = 'STIPPLEB';
const CONTAINER_VERSION = 1;
const SALT_BYTES = 32;
const SALT_OFFSET = MAGIC.length + UINT32_BYTES;
const HEADER_BYTES = SALT_OFFSET + SALT_BYTES;
const FILE_KEY_INFO = 'stipple backup v1';
const FILE_KEY_BYTES = 32;

/** The final-frame flag and the length of the sealed data. */
const FRAME_PREFIX_BYTES = 1 + UINT32_BYTES;
const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;
const MAX_SEALED_BYTES = 1024 * 1024;
export const MAX_FRAME_PLAINTEXT_BYTES = MAX_SEALED_BYTES - SEAL_BYTES;

export interface FrameWriter {
  /** `plaintext` holds 1 to `MAX_FRAME_PLAINTEXT_BYTES` bytes. */
  writeFrame(plaintext: Uint8Array, isFinal: boolean): Promise<void>;
  getOffset(): number;
}

export interface FrameReader {
  /** Resolves to authenticated plaintext, or to `undefined` after the final frame. */
  readFrame(): Promise<Uint8Array | undefined>;
  getOffset(): number;
}

export async function createFrameWriter(
  file: FileWriter,
  cipher: Cipher,
  recoveryKey: RecoveryKey,
): Promise<FrameWriter> {
  const salt = cipher.getRandomBytes(SALT_BYTES);
  const header = concatBytes(utf8ToBytes(MAGIC), encodeUint32(CONTAINER_VERSION), salt);
  const fileKey = await deriveFileKey(cipher, recoveryKey, header);
  file.writeBytes(header);
  let offset = header.length;
  let frameIndex = 0;

  return {
    getOffset: () => offset,
    async writeFrame(plaintext, isFinal) {
      const additionalData = createAdditionalData(header, frameIndex, isFinal);
      const sealedData = await fileKey.encrypt(plaintext, additionalData);
      file.writeBytes(concatBytes(Uint8Array.of(Number(isFinal)), encodeUint32(sealedData.length)));
      file.writeBytes(sealedData);
      offset += FRAME_PREFIX_BYTES + sealedData.length;
      frameIndex += 1;
    },
  };
}

/** Reads and checks the header, which needs no key. */
export function readHeader(file: FileReader): Uint8Array {
  const header = file.readBytes(HEADER_BYTES);
  if (String.fromCharCode(...header.subarray(0, MAGIC.length)) !== MAGIC) {
    throw new BackupError('notABackup', `File does not start with ${MAGIC}`);
  }
  if (header.length < HEADER_BYTES) {
    throw new BackupError('truncated', `Header has ${header.length} of ${HEADER_BYTES} bytes`);
  }
  const version = decodeUint32(header, MAGIC.length);
  if (version !== CONTAINER_VERSION) {
    const reason = version > CONTAINER_VERSION ? 'newerVersion' : 'damaged';
    throw new BackupError(reason, `Container version is ${version}, expected ${CONTAINER_VERSION}`);
  }
  return header;
}

export async function createFrameReader(
  file: FileReader,
  cipher: Cipher,
  recoveryKey: RecoveryKey,
): Promise<FrameReader> {
  const header = readHeader(file);
  const fileKey = await deriveFileKey(cipher, recoveryKey, header);
  let offset = header.length;
  let frameIndex = 0;
  let hasReadFinalFrame = false;

  function readExactly(byteCount: number): Uint8Array {
    const bytes = file.readBytes(byteCount);
    if (bytes.length < byteCount) {
      throw new BackupError('truncated', `File ends inside or before frame ${frameIndex}`);
    }
    offset += byteCount;
    return bytes;
  }

  return {
    getOffset: () => offset,
    async readFrame() {
      if (hasReadFinalFrame) return undefined;
      const prefix = readExactly(FRAME_PREFIX_BYTES);
      const isFinal = prefix[0] === 1;
      const sealedLength = decodeUint32(prefix, 1);
      const isFlagValid = isFinal || prefix[0] === 0;
      if (!isFlagValid || sealedLength <= SEAL_BYTES || sealedLength > MAX_SEALED_BYTES) {
        throw new BackupError(
          'damaged',
          `Frame ${frameIndex} has flag ${prefix[0]} and length ${sealedLength}`,
        );
      }
      const sealedData = readExactly(sealedLength);
      if (isFinal && file.readBytes(1).length > 0) {
        throw new BackupError('damaged', `Data follows final frame ${frameIndex}`);
      }
      const additionalData = createAdditionalData(header, frameIndex, isFinal);
      const plaintext = await fileKey.decrypt(sealedData, additionalData).catch(() => {
        // Once one frame has opened, the key is known to be right.
        const reason = frameIndex === 0 ? 'wrongCode' : 'damaged';
        throw new BackupError(reason, `Frame ${frameIndex} failed authentication`);
      });
      frameIndex += 1;
      hasReadFinalFrame = isFinal;
      return plaintext;
    },
  };
}

function deriveFileKey(
  cipher: Cipher,
  recoveryKey: RecoveryKey,
  header: Uint8Array,
): Promise<CipherKey> {
  const salt = header.subarray(SALT_OFFSET);
  const info = utf8ToBytes(FILE_KEY_INFO);
  return cipher.importKey(hkdf(sha256, recoveryKey, salt, info, FILE_KEY_BYTES));
}

function createAdditionalData(header: Uint8Array, frameIndex: number, isFinal: boolean) {
  return concatBytes(header, encodeUint32(frameIndex), Uint8Array.of(Number(isFinal)));
}
