import { createReadStream } from 'node:fs';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import type { ReadOptions } from './options';

const SAMPLE_BYTES = 8 * 1024 * 1024;

/** What a Chilean office's programs write. Among digits, other code pages look just as likely. */
const DETECTION = {
  maxBytes: SAMPLE_BYTES,
  includeEncodings: ['utf-8', 'utf-16', 'cp1252'],
};

/** What a decoder leaves in place of bytes that do not fit its encoding. */
export const UNDECODED = '\ufffd';
export const UNDECODED_PROBLEM =
  'has a character that does not fit the encoding of the rest of the file. Retype it, or name the encoding with --encoding';

/** A file's text, piece by piece. */
export async function* readText(
  file: string,
  { encoding, onBytes }: ReadOptions,
): AsyncGenerator<string> {
  const source = file === '-' ? process.stdin : createReadStream(file);
  const sample: Buffer[] = [];
  let size = 0;
  for await (const bytes of source.iterator({ destroyOnReturn: false })) {
    sample.push(bytes);
    if ((size += bytes.length) >= SAMPLE_BYTES) break;
  }
  const name =
    encoding ?? chardet.detect(Buffer.concat(sample), DETECTION).encoding;
  if (!name)
    throw new Error(
      'This is not a text file. Save a workbook as CSV first; for UTF-16 with no byte-order mark, add --encoding utf-16.',
    );
  const decoder = iconv.getDecoder(name as iconv.Encoding);
  for (const part of [sample, source]) {
    for await (const bytes of part as AsyncIterable<Buffer>) {
      onBytes?.(bytes.length);
      yield decoder.write(bytes);
    }
  }
  yield decoder.end() ?? '';
}
