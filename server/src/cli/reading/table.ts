import { Assembler } from './assembler';
import { findHeader, type Header, matchColumns } from './header';
import type { Layout } from './layout';
import { Names } from './names';
import type { Entry, ReadOptions } from './options';
import { readRows, type Row } from './rows';

const TOTALS = /^(sub|gran )?total(es| general)?:?$/i;

export async function* prepend(
  start: string,
  rest: AsyncIterable<string>,
): AsyncGenerator<string> {
  yield start;
  yield* rest;
}

/** A list with one column needs no header. */
function impliedHeader({ key, fields }: Layout): Header {
  if (fields.length === 1)
    return { line: 0, offset: 0, delimiter: ';', cells: [key] };
  const required = fields.filter(field => field.required);
  throw new Error(
    `No header was found. One line near the top must name the columns: ${required.map(field => field.path).join(', ')}.`,
  );
}

/** Some exports end every row, but not the header, with a delimiter. */
function widthOf({ cells, line }: Header, rows: Row[]): number {
  const data = rows.filter(row => row.line > line);
  const isPadded = data.every(
    row => row.cells.length === cells.length + 1 && !row.cells.at(-1),
  );
  return cells.length + Number(isPadded && data.length > 0);
}

/** Why a row's cells may have slipped out of their columns. */
function misalignment(
  { cells }: Row,
  { delimiter, cells: headers }: Header,
  width: number,
): string | undefined {
  if (cells.length > width || cells[headers.length]) {
    return `has ${cells.length} cells, but the header has ${headers.length}. Put quotes around any value with a ${JSON.stringify(delimiter)} in it`;
  }
  const hasSwallowedRows = cells.some(
    cell => cell.includes('\n') && cell.split(delimiter).length >= width,
  );
  return hasSwallowedRows && width > 1
    ? 'has a quote (") that runs on into the rows below. Close or remove it'
    : undefined;
}

/** A delimited file's records, in batches. `start` is enough of its text to hold the header. */
export async function* readTable(
  start: string,
  rest: AsyncIterable<string>,
  layout: Layout,
  options: ReadOptions,
): AsyncGenerator<Entry[]> {
  const names = new Names(layout, options);
  const header = findHeader(start, names) ?? impliedHeader(layout);
  const columns = matchColumns(header, layout, names);
  const assembler = new Assembler(columns, layout.key, options);
  const text = prepend(start.slice(header.offset), rest);
  const from = { ...header, line: Math.max(header.line, 1) };

  let width: number | undefined;
  try {
    for await (const rows of readRows(text, from)) {
      width ??= widthOf(header, rows);
      for (const row of rows) {
        const { line, cells } = row;
        const isHeader = columns.every(c => cells[c.index] === c.header);
        if (isHeader || line === header.line) continue;
        if (TOTALS.test(cells.find(Boolean)!))
          options.onNote?.(`line ${line}: a row of totals is left out.`);
        else assembler.add(row, misalignment(row, header, width));
      }
      yield assembler.take();
    }
  } catch (error) {
    yield assembler.take(true);
    throw error;
  }
  yield assembler.take(true);
}
