import { createDevicePhotoFiles } from './createDevicePhotoFiles';
import { StorageFullError } from './PhotoFiles';

/** File content by URI. An encoded image's content is a description of how it was encoded. */
const mockFiles = new Map<string, string | Uint8Array>();
const mockDevice = {
  documentUri: '',
  availableBytes: 0,
  /** A write of content that matches this pattern throws. */
  failingContent: undefined as RegExp | undefined,
  sourceSize: { width: 0, height: 0 },
  unreleasedObjectCount: 0,
};

function mockWriteFile(uri: string, content: string | Uint8Array) {
  if (mockDevice.failingContent?.test(String(content))) throw new Error('Write failed');
  mockFiles.set(uri, content);
}

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    create() {}
  }
  class File extends Entry {
    lastModified = 1234;
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri)?.length;
    }
    bytes = async () => mockFiles.get(this.uri);
    write = (bytes: Uint8Array) => mockWriteFile(this.uri, bytes);
    delete = () => mockFiles.delete(this.uri);
    async move(destination: File) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri) ?? '');
      this.delete();
    }
  }
  class Directory extends Entry {
    listUris = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    get exists() {
      return this.listUris().length > 0;
    }
    info = () => ({ files: this.listUris().map((uri) => uri.slice(this.uri.length + 1)) });
    delete = () => this.listUris().forEach((uri) => mockFiles.delete(uri));
  }
  const Paths = {
    cache: new Directory('cache'),
    get document() {
      return new Directory(mockDevice.documentUri);
    },
    get availableDiskSpace() {
      return mockDevice.availableBytes;
    },
  };
  return { File, Directory, Paths };
});

jest.mock('expo-image-manipulator', () => {
  const createSharedObject = () => {
    mockDevice.unreleasedObjectCount += 1;
    return { release: () => (mockDevice.unreleasedObjectCount -= 1) };
  };
  const manipulate = () => {
    let size = mockDevice.sourceSize;
    const saveAsync = async ({ format }: { format: string }) => {
      mockWriteFile('cache/ImageManipulator/output', `${format} ${size.width} wide`);
      return { uri: 'cache/ImageManipulator/output' };
    };
    return {
      ...createSharedObject(),
      resize: ({ width }: { width: number }) => (size = { ...size, width }),
      renderAsync: async () => ({ ...createSharedObject(), ...size, saveAsync }),
    };
  };
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const SOURCE_URI = 'cache/ImagePicker/source.heic';
const photoFiles = createDevicePhotoFiles();

beforeEach(() => {
  mockFiles.clear();
  Object.assign(mockDevice, {
    documentUri: 'documents',
    availableBytes: 1e9,
    failingContent: undefined,
    sourceSize: { width: 3024, height: 4032 },
    unreleasedObjectCount: 0,
  });
});

describe('importImage', () => {
  beforeEach(() => mockFiles.set(SOURCE_URI, 'heic with GPS'));

  test('replaces the cache copy with a re-encoded JPEG and a thumbnail', async () => {
    await photoFiles.importImage(SOURCE_URI, 'a.jpg');

    expect(Object.fromEntries(mockFiles)).toEqual({
      'documents/photos/a.jpg': 'jpeg 1920 wide',
      'documents/thumbnails/a.jpg': 'jpeg 360 wide',
    });
  });

  test('re-encodes a small image without enlarging it', async () => {
    mockDevice.sourceSize = { width: 300, height: 200 };

    await photoFiles.importImage(SOURCE_URI, 'a.jpg');

    expect(mockFiles.get('documents/photos/a.jpg')).toBe('jpeg 300 wide');
  });

  test('keeps a source outside the cache directory', async () => {
    mockFiles.set('gallery/original.jpg', 'original');

    await photoFiles.importImage('gallery/original.jpg', 'a.jpg');

    expect(mockFiles.get('gallery/original.jpg')).toBe('original');
  });

  test('releases every native image', async () => {
    await photoFiles.importImage(SOURCE_URI, 'a.jpg');

    expect(mockDevice.unreleasedObjectCount).toBe(0);
  });

  test('leaves only the source when writing the thumbnail fails', async () => {
    mockDevice.failingContent = /360/;

    await expect(photoFiles.importImage(SOURCE_URI, 'a.jpg')).rejects.toThrow('Write failed');

    expect([...mockFiles.keys()]).toEqual([SOURCE_URI]);
  });

  test('rejects with StorageFullError when a write fails on a full disk', async () => {
    Object.assign(mockDevice, { failingContent: /jpeg/, availableBytes: 4096 });

    await expect(photoFiles.importImage(SOURCE_URI, 'a.jpg')).rejects.toThrow(StorageFullError);
  });
});

test('readBytes returns what writeBytes wrote', async () => {
  await photoFiles.writeBytes('a.jpg', 'full', Uint8Array.of(1, 2, 3));

  expect(await photoFiles.readBytes('a.jpg', 'full')).toEqual(Uint8Array.of(1, 2, 3));
});

test('a failed writeBytes leaves the existing file intact', async () => {
  mockFiles.set('documents/photos/a.jpg', 'existing');
  mockDevice.failingContent = /1,2/;

  await expect(photoFiles.writeBytes('a.jpg', 'full', Uint8Array.of(1, 2))).rejects.toThrow();

  expect(mockFiles.get('documents/photos/a.jpg')).toBe('existing');
});

test('a missing file has no bytes, byte count or write time', async () => {
  expect(await photoFiles.readBytes('a.jpg', 'full')).toBeUndefined();
  expect(await photoFiles.getByteCount('a.jpg', 'full')).toBeUndefined();
  expect(await photoFiles.getWriteTime('a.jpg')).toBeUndefined();
});

test('an existing file reports its byte count and write time', async () => {
  mockFiles.set('documents/thumbnails/a.jpg', Uint8Array.of(1, 2, 3));

  expect(await photoFiles.getByteCount('a.jpg', 'thumbnail')).toBe(3);
  expect(await photoFiles.getWriteTime('a.jpg')).toBe(1234);
});

test('listFileNames names each photo once, whichever variants exist', async () => {
  mockFiles.set('documents/photos/a.jpg', '').set('documents/thumbnails/a.jpg', '');
  mockFiles.set('documents/thumbnails/b.jpg', '');

  expect(await photoFiles.listFileNames()).toEqual(['a.jpg', 'b.jpg']);
});

test('deletePhoto deletes both variants of that photo only', async () => {
  mockFiles.set('documents/photos/a.jpg', '').set('documents/thumbnails/a.jpg', '');
  mockFiles.set('documents/photos/b.jpg', '');

  await photoFiles.deletePhoto('a.jpg');

  expect([...mockFiles.keys()]).toEqual(['documents/photos/b.jpg']);
});

test('deleteTemporaryImages keeps the cache files of other features', async () => {
  mockFiles.set('cache/Camera/1.jpg', '').set(SOURCE_URI, '').set('cache/export.csv', '');

  await photoFiles.deleteTemporaryImages();

  expect([...mockFiles.keys()]).toEqual(['cache/export.csv']);
});

test('getUri follows a change of the container path', () => {
  mockDevice.documentUri = 'updated/documents';

  expect(photoFiles.getUri('a.jpg', 'full')).toBe('updated/documents/photos/a.jpg');
});
