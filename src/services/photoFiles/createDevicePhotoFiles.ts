import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { deleteIfPresent } from '../deleteIfPresent';
import { PHOTO_VARIANTS, StorageFullError, type PhotoFiles, type PhotoVariant } from './PhotoFiles';

const VARIANT_SETTINGS = {
  full: { directoryName: 'photos', maxEdgePixels: 2560, jpegQuality: 0.85 },
  thumbnail: { directoryName: 'thumbnails', maxEdgePixels: 480, jpegQuality: 0.75 },
} satisfies Record<PhotoVariant, unknown>;

const PARTIAL_WRITE_DIRECTORY = 'PartialPhotos';
/** The cache directories of expo-camera, expo-image-picker, expo-image-manipulator and this file. */
const TEMPORARY_DIRECTORIES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  PARTIAL_WRITE_DIRECTORY,
];

/** The native errors carry no portable code, so a failure below this limit counts as a full disk. */
const LOW_STORAGE_BYTES = 20 * 1024 * 1024;

export function createDevicePhotoFiles(): PhotoFiles {
  return {
    async importImage(sourceUri, fileName) {
      try {
        await writeVariants(sourceUri, fileName);
      } catch (error) {
        deleteVariants(fileName);
        throw mapWriteError(error, fileName);
      }
      deleteCacheCopy(sourceUri);
    },

    getUri: (fileName, variant) => getFile(fileName, variant).uri,

    async listFileNames() {
      const fileNames = PHOTO_VARIANTS.map(getDirectory)
        .filter((directory) => directory.exists)
        .flatMap((directory) => directory.info().files ?? []);
      return [...new Set(fileNames)];
    },

    async getByteCount(fileName, variant) {
      const file = getFile(fileName, variant);
      return file.exists ? file.size : undefined;
    },

    async getWriteTime(fileName) {
      return getExistingFiles(fileName)[0]?.lastModified ?? undefined;
    },

    async readBytes(fileName, variant) {
      const file = getFile(fileName, variant);
      return file.exists ? file.bytes() : undefined;
    },

    async writeBytes(fileName, variant, bytes) {
      const partialFile = new File(Paths.cache, PARTIAL_WRITE_DIRECTORY, `${variant}-${fileName}`);
      try {
        partialFile.create({ intermediates: true, overwrite: true });
        partialFile.write(bytes);
        await moveToPhotoDirectory(partialFile, fileName, variant);
      } catch (error) {
        throw mapWriteError(error, fileName);
      }
    },

    deletePhoto: async (fileName) => deleteVariants(fileName),

    async deleteTemporaryImages() {
      for (const directoryName of TEMPORARY_DIRECTORIES) {
        deleteIfPresent(new Directory(Paths.cache, directoryName));
      }
    },
  };
}

/** Resolved on every use: the iOS container path changes between app versions. */
function getDirectory(variant: PhotoVariant): Directory {
  return new Directory(Paths.document, VARIANT_SETTINGS[variant].directoryName);
}

function getFile(fileName: string, variant: PhotoVariant): File {
  return new File(getDirectory(variant), fileName);
}

function getExistingFiles(fileName: string): File[] {
  return PHOTO_VARIANTS.map((variant) => getFile(fileName, variant)).filter((file) => file.exists);
}

function deleteVariants(fileName: string): void {
  for (const file of getExistingFiles(fileName)) file.delete();
}

/** A URI outside the cache directory may be the user's original, which must stay. */
function deleteCacheCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
}

async function moveToPhotoDirectory(source: File, fileName: string, variant: PhotoVariant) {
  getDirectory(variant).create({ intermediates: true, idempotent: true });
  await source.move(getFile(fileName, variant), { overwrite: true });
}

/** Encoding from decoded pixels drops all EXIF data, GPS included, and converts HEIC. */
async function writeVariants(sourceUri: string, fileName: string): Promise<void> {
  const original = await renderImage(sourceUri);
  try {
    for (const variant of PHOTO_VARIANTS) {
      await moveToPhotoDirectory(await encodeJpeg(original, variant), fileName, variant);
    }
  } finally {
    original.release();
  }
}

async function encodeJpeg(original: ImageRef, variant: PhotoVariant): Promise<File> {
  const { maxEdgePixels, jpegQuality } = VARIANT_SETTINGS[variant];
  const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
  const resized = await renderImage(original, Math.max(1, Math.round(original.width * scale)));
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
    return new File(uri);
  } finally {
    resized.release();
  }
}

/** The caller releases the result: a decoded camera image holds about 50 MB of native memory. */
async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (width !== undefined) context.resize({ width });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function mapWriteError(error: unknown, fileName: string): unknown {
  const availableBytes = Paths.availableDiskSpace;
  if (availableBytes >= LOW_STORAGE_BYTES) return error;
  return new StorageFullError(`Cannot write ${fileName}: ${availableBytes} bytes are available`, {
    cause: error,
  });
}
