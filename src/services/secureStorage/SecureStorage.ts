export type SecureStorage = object;
