import type { FileExchange } from '@/services/fileExchange/FileExchange';

export function createFakeFileExchange(): FileExchange {
  return {};
}
