import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import type { ReadOptions } from './options';

const SAMPLE_BYTES = 64 * 1024;

/** What a decoder leaves in place of bytes that do not fit its encoding. */
export const UNDECODED = '\ufffd';
export const UNDECODED_PROBLEM =
  'has a character that does not fit the encoding of the rest of the file. Retype it, or name the encoding with --encoding';

/** Among digits chardet cannot tell code pages apart, and Windows in Spanish writes only one. */
function encodingOf(sample: Buffer): string {
  const unicode = analyse(sample).find(({ name }) => name.startsWith('UTF'));
  return unicode?.name ?? 'windows-1252';
}

/**
 * A file's text, piece by piece. ASCII reads the same in every encoding and says nothing
 * of it, so the sample starts at the first accent, however late that comes.
 */
export async function* readText(
  file: string,
  { encoding, onBytes }: ReadOptions,
): AsyncGenerator<string> {
  let decoder = encoding ? iconv.getDecoder(encoding as iconv.Encoding) : null;
  let sample = Buffer.alloc(0);
  const source = file === '-' ? process.stdin : createReadStream(file);
  for await (const bytes of source as AsyncIterable<Buffer>) {
    onBytes?.(bytes.length);
    if (decoder) yield decoder.write(bytes);
    else if (sample.length === 0 && isAscii(bytes)) yield bytes.toString();
    else if ((sample = Buffer.concat([sample, bytes])).length > SAMPLE_BYTES) {
      decoder = iconv.getDecoder(encodingOf(sample) as iconv.Encoding);
      yield decoder.write(sample);
    }
  }
  yield decoder
    ? (decoder.end() ?? '')
    : iconv.decode(sample, encodingOf(sample));
}
