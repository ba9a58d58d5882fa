import { SSF, utils } from '@e965/xlsx';
import { DAY_MS } from '../../../../utils/domain/durations.js';

// Excel shows 15 significant digits; the remaining ones are floating-point error.
const EXCEL_PRECISION = 15;
// 31 December 9999, after which Excel shows no date.
const MAX_DAY_NUMBER = 2_958_465;
const UNAVAILABLE_ERROR = '#N/A';
const HYPERLINK_FORMULA_PATTERN = /^HYPERLINK\("([^"]+)"\s*[,)]/i;

function formatDate(dayNumber, numberFormat, epochMs) {
  const wallClockMs = epochMs + Math.round((dayNumber * DAY_MS) / 1000) * 1000;
  const [date, time] = new Date(wallClockMs).toISOString().split(/[T.]/);
  // A time without a date lies on day zero of the workbook's calendar or, from 24:00, on day one.
  if (dayNumber < 2) return dayNumber === 1 ? '24:00:00' : time;
  const showsTime = /h\\?[:.]m/i.test(numberFormat);
  return wallClockMs % DAY_MS === 0 && !showsTime ? date : `${date}T${time}`;
}

/** Creates the function that converts a cell of the SheetJS `workbook` to the text that a CSV file would have. */
export function createCellFormatter({ Workbook: { WBProps, CalcPr } = {} }) {
  const epochMs = WBProps?.date1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  // Programs that cannot calculate a formula save it with no result, or 0, and ask Excel to do it on opening.
  const isUncalculated = ['1', 'true'].includes(String(CalcPr?.fullCalcOnLoad));

  function formatNumber({ v: value, z: numberFormat = '', f: formula }) {
    if (Number.isNaN(value) || (formula && isUncalculated && value === 0)) return UNAVAILABLE_ERROR;
    if (value >= 0 && value <= MAX_DAY_NUMBER && SSF.is_date(numberFormat)) {
      return formatDate(value, numberFormat, epochMs);
    }
    const text = String(Number(value.toPrecision(EXCEL_PRECISION)));
    return /^0+$/.test(numberFormat) && /^\d+$/.test(text) ? text.padStart(numberFormat.length, '0') : text;
  }

  return (cell) => {
    if (cell.t === 'n') return formatNumber(cell);
    if (cell.t === 'e') return utils.format_cell(cell) || UNAVAILABLE_ERROR;
    if (cell.t === 'z') return cell.f ? UNAVAILABLE_ERROR : '';
    return String(cell.v).replaceAll('\0', '');
  };
}

// SheetJS returns the UTF-8 bytes of a target as Latin-1 characters.
const decodeTarget = (target) =>
  target.replace(/[\xC2-\xF4][\x80-\xBF]+/g, (sequence) => Buffer.from(sequence, 'latin1').toString());

/** Returns the address outside the workbook to which `cell` links. */
export function findHyperlinkTarget(cell) {
  const target = cell.f?.match(HYPERLINK_FORMULA_PATTERN)?.[1] ?? (cell.l && decodeTarget(cell.l.Target));
  return target?.startsWith('#') ? undefined : target;
}
