// The ELD output file of 49 CFR 395 subpart B, appendix A, 4.8.2.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { DateRange } from '../../dateRange';
import { buildLogReport, type EldRegistration, type ReportSource } from '../report/logReport';
import { calculateFileCheck, calculateLineCheck } from './checkValues';
import { formatText, type Row } from './fields';
import { buildFileName } from './fileName';
import { buildHeaderRows } from './headerSegment';
import { buildListSegments } from './listSegments';

const LINE_TERMINATOR = '\r';

interface Authentication extends EldRegistration {
  authenticationValue: string;
}

export interface OutputFile {
  /** 25 characters, with no extension. */
  name: string;
  content: string;
}

/** Terminated lines, with the line check value of each data line among them. */
interface LineBlock {
  text: string;
  lineChecks: string[];
}

/** A file without header line 7 and the file check value, which depend on its authentication. */
export interface OutputFileDraft {
  source: ReportSource;
  header: LineBlock;
  lists: LineBlock;
}

/** A string in `lines` is a segment title, which has no check value. */
function formatLines(lines: readonly (string | Row)[]): LineBlock {
  const lineChecks: string[] = [];
  const texts = lines.map((line) => {
    if (typeof line === 'string') return line;
    const fields = line.join(',');
    const lineCheck = calculateLineCheck(fields);
    lineChecks.push(lineCheck);
    return `${fields},${lineCheck}`;
  });
  return { text: texts.join(LINE_TERMINATOR) + LINE_TERMINATOR, lineChecks };
}

export function draftOutputFile(source: ReportSource, range: DateRange): OutputFileDraft {
  const report = buildLogReport(source, range);
  const segments = Object.entries(buildListSegments(source, report));
  return {
    source,
    header: formatLines(['ELD File Header Segment:', ...buildHeaderRows(source, report)]),
    lists: formatLines(segments.flatMap(([title, rows]) => [title, ...rows])),
  };
}

/** The hexadecimal SHA-256 that the server signs to make the authentication value. */
export function calculateDigest({ header, lists }: OutputFileDraft): string {
  return bytesToHex(sha256(utf8ToBytes(header.text + lists.text)));
}

function completeContent({ header, lists }: OutputFileDraft, authenticationRow: Row): string {
  const blocks = [header, formatLines([authenticationRow]), lists];
  const fileCheck = calculateFileCheck(blocks.flatMap(({ lineChecks }) => lineChecks));
  return blocks.map(({ text }) => text).join('') + fileCheck + LINE_TERMINATOR;
}

/** `comment` is the officer's routing code, or empty. */
export function completeSignedFile(
  draft: OutputFileDraft,
  { registrationId, eldIdentifier, authenticationValue }: Authentication,
  comment: string,
): OutputFile {
  const row = [
    registrationId,
    eldIdentifier,
    authenticationValue,
    formatText(comment, 'routingCode'),
  ];
  return {
    name: buildFileName(draft.source.driver, draft.source.nowMs),
    content: completeContent(draft, row),
  };
}

/** A driver's copy without an authentication value. Its name and its comment say so. */
export function completeUnsignedFile(draft: OutputFileDraft): OutputFile {
  return {
    name: buildFileName(draft.source.driver, draft.source.nowMs, 'UNSIGNED0'),
    content: completeContent(draft, ['', '', '', 'UNSIGNED COPY']),
  };
}
