const MAX_RECORD_CHARACTERS = 16 * 1024 * 1024;

const [QUOTE, BACKSLASH, NEW_LINE, OPEN, CLOSE] = [...'"\\\n{}'].map(mark =>
  mark.charCodeAt(0),
);

export interface Piece {
  line: number;
  text: string;
}

/**
 * Cuts a JSON array, or JSON Lines, into the text of each object, for `JSON.parse`.
 * Streaming parsers give no line numbers, and stop at the first broken record.
 */
export class JsonSplitter {
  private line = 1;
  private depth = 0;
  private openArrays = 0;
  private inString = false;
  private isEscaped = false;
  private current: Piece = { line: 1, text: '' };

  *split(text: string): Generator<Piece> {
    let start = 0;
    for (let at = 0; at < text.length; at++) {
      const code = text.charCodeAt(at);
      if (code === NEW_LINE) {
        // No JSON string spans lines, so a lost quote spoils only its own record.
        this.line++;
        this.inString = this.isEscaped = false;
      } else if (this.inString) {
        this.inString = this.isEscaped || code !== QUOTE;
        this.isEscaped = !this.isEscaped && code === BACKSLASH;
      } else if (code === OPEN) {
        if (this.depth++ > 0) continue;
        this.current = { line: this.line, text: '' };
        start = at;
      } else if (this.depth === 0) this.between(text[at]!);
      else if (code === QUOTE) this.inString = true;
      else if (code === CLOSE && --this.depth === 0) {
        const { line, text: earlier } = this.current;
        yield { line, text: earlier + text.slice(start, at + 1) };
      }
    }
    if (this.depth === 0) return;
    this.current.text += text.slice(start);
    if (this.current.text.length > MAX_RECORD_CHARACTERS) this.end();
  }

  /** Throws if the text stopped short. */
  end(): void {
    if (this.depth > 0) {
      throw new Error(
        `line ${this.current.line}: The record that opens here is never closed, or is over 16 MB.`,
      );
    }
    if (this.openArrays !== 0) {
      throw new Error(
        `line ${this.line}: The array is never closed. The file may have been cut short.`,
      );
    }
  }

  private between(character: string): void {
    if (character === '[') this.openArrays++;
    else if (character === ']') this.openArrays--;
    else if (character !== ',' && character.trim()) {
      throw new Error(
        `line ${this.line}: ${JSON.stringify(character)} stands where a record should open with "{".`,
      );
    }
  }
}
