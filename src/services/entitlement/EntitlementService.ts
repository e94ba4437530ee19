export type EntitlementService = object;
