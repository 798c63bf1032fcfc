import { MAX_NESTING_DEPTH } from "../import/limits";
import { CHECKPOINT_INTERVAL, scaleCheckpoint, type ProgressCheckpoint } from "../import/progress-checkpoint";
import { createRefusal } from "../import/refusal";

/** The most text that one `JSON.parse` call receives, except for a single longer string. */
const MAX_SLICE_LENGTH = 128 * 1024;

const TOKEN_PATTERN = /["{}[\],]/g;
const NON_FINITE_PATTERN = /("[^"\\]*(?:\\[\s\S][^"\\]*)*"?)|NaN|-?Infinity/g;
const MEMBER_KEY_PATTERN = /^\s*("[^"\\]*(?:\\.[^"\\]*)*")\s*:/;

/** For each array or object that is longer than a slice, by its start index: the indexes of its commas and its end. */
type MemberEnds = Map<number, number[]>;

/** Python writes NaN and Infinity, which JSON lacks, for missing numbers. */
function parseSlice(text: string): unknown {
  const hasNonFiniteNumber = text.includes("NaN") || text.includes("Infinity");
  return JSON.parse(
    hasNonFiniteNumber ? text.replace(NON_FINITE_PATTERN, (_, string?: string) => string ?? "null") : text,
  );
}

/** The index after the string that opens at `start`. A regular expression would overflow its stack on many escapes. */
function findStringEnd(source: string, start: number): number {
  for (let end = source.indexOf('"', start + 1); end !== -1; end = source.indexOf('"', end + 1)) {
    let backslashCount = 0;
    while (source[end - backslashCount - 1] === "\\") backslashCount += 1;
    if (backslashCount % 2 === 0) return end + 1;
  }
  return source.length;
}

async function findMemberEnds(source: string, checkpoint: ProgressCheckpoint): Promise<MemberEnds> {
  const memberEnds: MemberEnds = new Map();
  const openContainers: { start: number; ends: number[] }[] = [];
  const tokenPattern = new RegExp(TOKEN_PATTERN);
  for (let tokenCount = 1, match; (match = tokenPattern.exec(source)); tokenCount++) {
    const token = match[0];
    if (token === '"') {
      tokenPattern.lastIndex = findStringEnd(source, match.index);
    } else if (token === "[" || token === "{") {
      openContainers.push({ start: match.index, ends: [] });
      if (openContainers.length > MAX_NESTING_DEPTH) throw createRefusal("nestedTooDeeply", { max: MAX_NESTING_DEPTH });
    } else if (token === ",") {
      openContainers[openContainers.length - 1]?.ends.push(match.index);
    } else if (token === "]" || token === "}") {
      const container = openContainers.pop();
      if (container && match.index - container.start > MAX_SLICE_LENGTH) {
        container.ends.push(match.index);
        memberEnds.set(container.start, container.ends);
      }
    }
    if (tokenCount % CHECKPOINT_INTERVAL === 0) await checkpoint(match.index / source.length);
  }
  if (openContainers.length > 0) throw createRefusal("truncated");
  return memberEnds;
}

class SlicedJsonParser {
  constructor(
    private readonly source: string,
    private readonly memberEnds: MemberEnds,
    private readonly checkpoint: ProgressCheckpoint,
  ) {}

  async parseValue(start: number, end: number): Promise<unknown> {
    await this.checkpoint(start / this.source.length);
    const text = this.source.slice(start, end);
    const containerStart = start + text.search(/\S/);
    const ends = this.memberEnds.get(containerStart);
    if (!ends) return parseSlice(text);
    const brackets = this.source.charAt(containerStart) + this.source.slice(ends[ends.length - 1], end).trim();
    if (brackets === "[]") return this.parseArray(containerStart + 1, ends);
    if (brackets === "{}") return this.parseObject(containerStart + 1, ends);
    throw new SyntaxError(`The container at index ${containerStart} must end with its own bracket`);
  }

  private async parseArray(firstStart: number, ends: readonly number[]): Promise<unknown[]> {
    const items: unknown[] = [];
    let start = firstStart;
    let batchLength = 0;
    for (let index = 0; index < ends.length; index++) {
      const end = ends[index] ?? start;
      batchLength += 1;
      if ((ends[index + 1] ?? Infinity) - start <= MAX_SLICE_LENGTH) continue;
      if (batchLength === 1) {
        items.push(await this.parseValue(start, end));
      } else {
        // Text in square brackets parses to an array.
        for (const item of parseSlice(`[${this.source.slice(start, end)}]`) as unknown[]) items.push(item);
        await this.checkpoint(end / this.source.length);
      }
      start = end + 1;
      batchLength = 0;
    }
    return items;
  }

  private async parseObject(firstStart: number, ends: readonly number[]): Promise<object> {
    const entries: [string, unknown][] = [];
    let start = firstStart;
    for (const end of ends) {
      const match = MEMBER_KEY_PATTERN.exec(this.source.slice(start, end));
      if (!match?.[1]) throw new SyntaxError(`The member at index ${start} must start with a key`);
      entries.push([String(JSON.parse(match[1])), await this.parseValue(start + match[0].length, end)]);
      start = end + 1;
    }
    return Object.fromEntries(entries);
  }
}

/** `JSON.parse` in slices, so that a long document neither blocks the app nor exceeds the nesting limit. */
export async function readJson(source: string, checkpoint: ProgressCheckpoint): Promise<unknown> {
  const memberEnds = await findMemberEnds(source, scaleCheckpoint(checkpoint, 0, 0.8));
  try {
    return await new SlicedJsonParser(source, memberEnds, scaleCheckpoint(checkpoint, 0.8, 1)).parseValue(
      0,
      source.length,
    );
  } catch (error) {
    throw error instanceof Error && error.name === "SyntaxError" ? createRefusal("malformedJson") : error;
  }
}
