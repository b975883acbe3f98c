// Invented statements.
import Encoding from 'encoding-japanese';

const HEADER = 'JAHISTC08,1';

const text = rows => `${rows.join('\r\n')}\r\n`;

export const visitRows = (date = '20270210') => [
  `5,${date},1`,
  '11,見本薬局 中央店,13,4,0000000,,,,1',
  '51,見本クリニック,13,1,0000000,1',
];

const opening = date => [HEADER, '1,見本 太郎,1,S270412', ...visitRows(date)];

export const statementOf = (rows, date) => text([...opening(date), ...rows]);

export const SAMPLE_ROWS = [
  '201,1,ﾐﾎﾝｼﾞﾋﾟﾝ錠5mg,4,錠,1,,1',
  '301,1,【分２ 朝夕食後服用】,5,日分,1,1,,1',
  '201,2,ﾐﾎﾝﾌｪﾝ錠60mg,1,錠,1,,1',
  '301,2,頭痛時,10,回分,3,1,,1',
  '201,3,ﾐﾎﾝ軟膏0.1%,5,g,1,,1',
  '301,3,１日数回 患部に塗布,1,調剤,5,1,,1',
];

export const SAMPLE = statementOf(SAMPLE_ROWS);

/** The sample in two codes, cut between a drug and its usage. */
export const NUMBERED_PARTS = [
  statementOf([...SAMPLE_ROWS.slice(0, 3), '911,00000000000001,2,1']),
  text([HEADER, ...SAMPLE_ROWS.slice(3), '911,00000000000001,2,2']),
];

export const shiftJis = words =>
  Uint8Array.from(
    Encoding.convert(words, { from: 'UNICODE', to: 'SJIS', type: 'array' }),
  );

/** Shift_JIS bytes in two parts, cut inside the first character of `word`. */
export const cutInside = (words, word) => {
  const at = shiftJis(words.slice(0, words.indexOf(word))).length + 1;
  return [shiftJis(words).slice(0, at), shiftJis(words).slice(at)];
};
