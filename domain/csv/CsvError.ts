/** Rejects a row or a whole file. `parseLogCsv` catches it and returns `message` for display. */
export class CsvError extends Error {}
