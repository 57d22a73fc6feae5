/**
 * Reads a large CSV file whose fields never hold a line break. Each line is parsed by itself, so
 * that a stray quote cannot swallow the lines after it.
 */
import Papa from 'papaparse';
import { streamSource } from '../../pack/sourceStream.js';

const LONGEST_LINE = 1_000_000;
/** A CR that ends a chunk waits for the next, which may start with its LF. */
const LINE_END = /\r?\n|\r(?!$)/;

function fieldsOf(line, delimiter) {
  const plain = line.split(delimiter);
  if (!line.includes('"')) return plain;
  const { data, errors } = Papa.parse(line, { delimiter });
  const withoutStrayQuote = (field) => field.replace(/^([^"]*)"([^"]*)$/, '$1$2');
  return (
    errors.length === 0 ? data[0] : plain.map((field) => field.replace(/^"(.*)"$/, '$1'))
  ).map(withoutStrayQuote);
}

/** Calls `onRow(fields, lineNumber)` for each line that holds anything, the header included. */
export function forEachRow(file, onRow) {
  let delimiter;
  let width = 0;
  let lineNumber = 0;
  function read(line) {
    lineNumber++;
    if (/^[\s;,"]*$|^sep=.$/.test(line)) return;
    delimiter ??= Papa.parse(line, { delimitersToGuess: [';', ',', '\t', '|'] }).meta.delimiter;
    const fields = fieldsOf(line, delimiter);
    width = fields.length;
    onRow(fields, lineNumber);
  }

  return streamSource(file, async (chunks) => {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let unfinished = '';
    for await (const chunk of chunks) {
      const lines = (unfinished + decoder.decode(chunk, { stream: true })).split(LINE_END);
      unfinished = lines.pop();
      if (unfinished.length > LONGEST_LINE) throw new Error('it is not made of lines');
      lines.forEach(read);
    }
    const widthBefore = width;
    read((unfinished + decoder.decode()).replace(/\r$/, ''));
    if (width < widthBefore) throw new Error('it is cut short, in the middle of its last line');
  });
}
