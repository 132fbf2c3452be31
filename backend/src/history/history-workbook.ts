import { DAY_MS } from '@packhorn/domain/constants';
import { type AttendedRun, getKennelName, type History } from '@packhorn/domain/history/history';
import { listKennelTotals } from '@packhorn/domain/history/statistics';
import { getWallClock } from '@packhorn/domain/time/zoned-time';
import type { Column, Workbook } from 'exceljs';

export interface PriorRunsRow {
  kennelName: string;
  runCount: number;
}

/** Keeps text such as "=1+1" from becoming a formula when the cell is edited. */
const TEXT_STYLE = { numFmt: '@' };

const KENNEL_COLUMN = { header: 'Kennel', key: 'kennelName', width: 32, style: TEXT_STYLE };
const RUN_COUNT_COLUMN = { header: 'Runs', key: 'runCount', width: 10 };
const HARED_COUNT_COLUMN = { header: 'Trails hared', key: 'haredCount', width: 14 };
const RUN_COLUMNS = [
  { header: 'Date', key: 'date', width: 14, style: { numFmt: 'd mmm yyyy' } },
  { header: 'Start time', key: 'time', width: 12, style: { numFmt: 'hh:mm' } },
  { header: 'Time zone', key: 'timeZone', width: 24 },
  KENNEL_COLUMN,
  { header: 'Run number', key: 'number', width: 13 },
  { header: 'Title', key: 'title', width: 40, style: TEXT_STYLE },
  { header: 'Hared', key: 'hared', width: 8 },
];

/** Spreadsheet dates have no time zone, so the cells hold the run's wall clock and the zone has its own column. */
function buildRunRow(run: AttendedRun, kennelName: string) {
  const { date, time } = getWallClock(run.startAt, run.tz);
  return {
    date: new Date(`${date}T00:00Z`),
    // A spreadsheet time is a fraction of a day.
    time: Date.parse(`1970-01-01T${time}Z`) / DAY_MS,
    timeZone: run.tz,
    kennelName,
    number: run.number,
    title: run.title,
    hared: run.isHare ? 'Yes' : 'No',
  };
}

function addSheet(workbook: Workbook, name: string, columns: Partial<Column>[], rows: object[]): void {
  const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns;
  sheet.addRows(rows);
  sheet.getRow(1).font = { bold: true };
}

/** Returns the contents of an .xlsx file. */
export async function buildHistoryWorkbook(history: History, priorRunsRows: PriorRunsRow[]): Promise<Buffer> {
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.Workbook();
  workbook.creator = 'Packhorn';
  const runRows = history.runs.map((run) => buildRunRow(run, getKennelName(history, run.kennelId)));
  addSheet(workbook, 'Runs', RUN_COLUMNS, runRows);
  addSheet(
    workbook,
    'Kennels',
    [KENNEL_COLUMN, RUN_COUNT_COLUMN, HARED_COUNT_COLUMN],
    listKennelTotals(history),
  );
  addSheet(workbook, 'Before Packhorn', [KENNEL_COLUMN, RUN_COUNT_COLUMN], priorRunsRows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
