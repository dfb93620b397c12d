export type MatchingTables = object;
