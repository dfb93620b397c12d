import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { UsageError } from '@keenwell/backend/app/settings';
import type { IsoDate } from '@keenwell/domain/calendar';
import { parseInteger } from '@keenwell/domain/normalization';
import { parse } from 'csv-parse/sync';
import moment from 'moment';

const DATE_FORMATS = ['M/D/YYYY', 'MM/DD/YYYY', 'M/DD/YYYY', 'MM/D/YYYY', 'YYYY-MM-DD'];

export interface FitbitDay {
  personId: string;
  date: IsoDate;
  steps?: number;
  activeMinutes?: number;
  sleepMinutes?: number;
}

/** Keys are lower-case column names. */
type CsvRow = Record<string, string | undefined>;

/** Reads the `dailyActivity*.csv` and `sleepDay*.csv` files of a Fitabase export. Returns one entry per person and date. */
export async function readFitbitDirectory(directory: string): Promise<FitbitDay[]> {
  const fileNames = (await readdir(directory).catch(() => [])).filter((name) =>
    /^(dailyActivity|sleepDay).*\.csv$/i.test(name),
  );
  const daysByKey = new Map<string, FitbitDay>();
  for (const fileName of fileNames.sort()) {
    for (const day of parseFile(fileName, await readFile(join(directory, fileName)))) {
      const key = `${day.personId} ${day.date}`;
      const known = daysByKey.get(key);
      // When a day appears twice, the smaller step count is an earlier, partial reading.
      if ((day.steps ?? Infinity) > (known?.steps ?? 0)) daysByKey.set(key, { ...known, ...day });
    }
  }
  if (daysByKey.size === 0)
    throw new UsageError(`${directory} has no dailyActivity*.csv or sleepDay*.csv file with readings.`);
  return [...daysByKey.values()];
}

function parseFile(fileName: string, content: Buffer): FitbitDay[] {
  try {
    const rows = parse<CsvRow>(content, {
      bom: true,
      trim: true,
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      columns: (names: string[]) => names.map((name) => name.toLowerCase()),
    });
    // A day of 0 steps means that the device was not worn.
    return rows
      .map(/^sleep/i.test(fileName) ? parseSleepRow : parseActivityRow)
      .filter(({ steps }) => steps !== 0);
  } catch (error) {
    throw new UsageError(`${fileName}: ${(error as Error).message}`);
  }
}

function parseActivityRow(row: CsvRow): FitbitDay {
  return {
    personId: readColumn(row, 'Id'),
    date: readDate(row, 'ActivityDate'),
    steps: readInteger(row, 'TotalSteps'),
    activeMinutes: readInteger(row, 'VeryActiveMinutes') + readInteger(row, 'FairlyActiveMinutes'),
  };
}

function parseSleepRow(row: CsvRow): FitbitDay {
  return {
    personId: readColumn(row, 'Id'),
    date: readDate(row, 'SleepDay'),
    sleepMinutes: readInteger(row, 'TotalMinutesAsleep'),
  };
}

function readColumn(row: CsvRow, column: string): string {
  const text = row[column.toLowerCase()];
  if (!text) throw new Error(`column ${column} is missing or empty`);
  return text;
}

function readInteger(row: CsvRow, column: string): number {
  const value = parseInteger(readColumn(row, column));
  if (value === undefined) throw new Error(`${column} "${readColumn(row, column)}" is not an integer`);
  return value;
}

function readDate(row: CsvRow, column: string): IsoDate {
  const date = moment(readColumn(row, column).split(' ')[0], DATE_FORMATS, true);
  if (!date.isValid()) throw new Error(`${column} "${readColumn(row, column)}" is not a month/day/year date`);
  return date.format('YYYY-MM-DD');
}
