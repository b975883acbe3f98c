// Reads a table as spreadsheets save it.
import { readFileSync, statSync } from 'node:fs';
import Papa from 'papaparse';
import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../../rules/refusal.js';
import { foldName } from '../../rules/text.js';
import { listOf } from '../../rules/wording.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_TO_FIND_HEADER = 30;

const decoderFor = encoding => {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new Refusal(
      `"${encoding}" is not a known encoding. Try utf-8, shift_jis or utf-16le.`,
    );
  }
};

export const readText = (file, encoding) => {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Refusal(`There is no file at ${file}.`);
  }
  if (stats.size > LIMITS.operatorCsvBytes) {
    throw new Refusal(
      `A CSV file can be up to ${LIMITS.operatorCsvBytes / 2 ** 20} MB. Split it and import each part.`,
    );
  }
  const decoder = decoderFor(encoding);
  const bytes = readFileSync(file);
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Refusal(
      `The file is not ${decoder.encoding.toUpperCase()} text. Save it as "CSV UTF-8", or name its encoding, such as --encoding shift_jis.`,
    );
  }
};

/** Makes a heading or a keyword comparable, so "Usage_Text" is "usageText". */
export const foldWord = word => foldName(word).replace(/[_\-\u200b]/g, '');

const findHeader = (text, required) => {
  let best = { missing: required };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text.slice(0, 2 ** 16), {
      delimiter,
      preview: ROWS_TO_FIND_HEADER,
    });
    for (const [index, cells] of data.entries()) {
      const words = cells.map(foldWord);
      const missing = required.filter(name => !words.includes(foldWord(name)));
      if (missing.length < best.missing.length) {
        best = { delimiter, index, cells, words, missing };
      }
    }
  }
  if (best.missing.length) {
    throw new Refusal(
      `The file needs a header row with the columns ${listOf(required)}. Missing: ${best.missing.join(', ')}.`,
    );
  }
  return best;
};

const placesOf = (names, { words }) =>
  names.map(name => {
    const place = words.indexOf(foldWord(name));
    if (place !== words.lastIndexOf(foldWord(name))) {
      throw new Refusal(`The header has two "${name}" columns. Remove one.`);
    }
    return place;
  });

/**
 * Calls `onRow` with { line, share, values } for each row under the header, or
 * with a `fault` in place of the values. `share` is how much has been read.
 * Gives the headings that it ignored.
 */
export const readRows = (source, { required, optional = [] }, onRow) => {
  const text = source.replace(/\r\n?/g, '\n');
  const header = findHeader(text, required);
  const names = [...required, ...optional];
  const places = placesOf(names, header);
  const width = header.words.findLastIndex(Boolean) + 1;
  const leastWidth = Math.max(...places.slice(0, required.length)) + 1;

  const contentOf = (cells, errors) => {
    if (errors.length) {
      return { fault: 'A quotation mark is not closed, or is out of place.' };
    }
    if (
      cells.length < leastWidth ||
      cells.slice(width).some(Boolean) ||
      cells.length > header.cells.length
    ) {
      return {
        fault: `The header has ${width} columns, but this row has ${cells.length}. Text that holds the separator needs quotation marks.`,
      };
    }
    const values = names.map((name, at) => [name, cells[places[at]] ?? '']);
    return { values: Object.fromEntries(values) };
  };

  // Joined files and paged reports repeat their header.
  const isHeader = cells =>
    required.every(
      (name, at) =>
        foldWord(cells[places[at]] ?? '') === header.words[places[at]],
    );

  let index = 0;
  let line = 1;
  let read = 0;
  Papa.parse(text, {
    delimiter: header.delimiter,
    newline: '\n',
    // The fast mode splits the whole file into lines before the first row.
    fastMode: false,
    step: ({ data, errors, meta: { cursor } }) => {
      const cells = data.map(cell => cell.replaceAll('\0', '').trim());
      if (index++ > header.index && cells.some(Boolean) && !isHeader(cells)) {
        onRow({
          line,
          share: cursor / text.length,
          ...contentOf(cells, errors),
        });
      }
      line += text.slice(read, cursor).split('\n').length - 1;
      read = cursor;
    },
  });
  return header.cells.filter(
    (cell, place) => cell.trim() && !places.includes(place),
  );
};
