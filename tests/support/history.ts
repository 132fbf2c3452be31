import ExcelJS from 'exceljs';
import { buildAttendance } from '../../dev/seed/attendance';
import { DAY_MS } from '../../domain/src/constants';
import { environment, factory } from './backend';

/** A run of yesterday, unless `overrides` say otherwise, at which `user` was checked in. */
export async function createAttendedRun(user, overrides) {
  const run = await factory.createRun({ startAt: Date.now() - DAY_MS, ...overrides });
  await factory.saveDocument('attendance', buildAttendance(run, user.id));
  return run;
}

/** Downloads the attachment of a message from the SMTP server and parses it as .xlsx. */
export async function readAttachedWorkbook({ id, attachments: [attachment] }) {
  const response = await fetch(
    `${environment.urls.inbox}/api/email/${id}/attachment/${attachment.generatedFileName}`,
  );
  return new ExcelJS.Workbook().xlsx.load(await response.arrayBuffer());
}

/** The cell values of a sheet's rows, without the header row. */
export function listRowValues(workbook, sheetName) {
  // ExcelJS indexes rows and columns from 1.
  return workbook
    .getWorksheet(sheetName)
    .getSheetValues()
    .slice(2)
    .map((values) => values.slice(1));
}
