import { finished } from 'node:stream/promises';
import { Parser } from 'csv-parse';
import type { Header } from './header';

const MAX_ROW_BYTES = 8 * 1024 * 1024;
const LINE_BREAKS = /\r\n|\r|\n/g;

export interface Row {
  line: number;
  cells: string[];
}

/** Collects rows as they are parsed: a promise for each row would cost more than parsing it. */
class RowCollector extends Parser {
  found: Row[] = [];
  nextLine = 1;

  override push(cells: string[] | null): boolean {
    if (!cells) return super.push(null);
    const line = this.nextLine++;
    let isBlank = true;
    for (let index = 0; index < cells.length; index++) {
      const cell = cells[index]!;
      if (cell.includes('\n') || cell.includes('\r'))
        this.nextLine += cell.match(LINE_BREAKS)!.length;
      if ((cells[index] = cell.trim())) isBlank = false;
    }
    if (!isBlank) this.found.push({ line, cells });
    return true;
  }
}

/** The rows that are not blank, in batches. The text starts at `line`. */
export async function* readRows(
  text: AsyncIterable<string>,
  { line, delimiter }: Pick<Header, 'line' | 'delimiter'>,
): AsyncGenerator<Row[]> {
  const parser = new RowCollector({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
  });
  parser.nextLine = line;
  const hasFailed = finished(parser.resume()).then(
    () => false,
    () => true,
  );
  for await (const piece of text) {
    const error = await new Promise(resolve => parser.write(piece, resolve));
    if (error) break;
    yield parser.found.splice(0);
  }
  parser.end();
  const failed = await hasFailed;
  yield parser.found;
  if (failed) {
    throw new Error(
      `line ${parser.nextLine}: A quote (") opens here and is never closed, so the rest of the file cannot be read. Close or remove it.`,
    );
  }
}
