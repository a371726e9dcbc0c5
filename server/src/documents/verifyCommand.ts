import { pipeline } from 'node:stream/promises';
import { judgeCode, replyOf } from '@companion/core/pass/judge';
import { MAX_SCAN_LENGTH, trimScan } from '@companion/core/pass/scannedText';
import { InvalidArgumentError, type Command } from 'commander';
import { parseISO } from 'date-fns/parseISO';
import { nodeVerify } from './nodeSignatures';
import { followTrustFile } from './trustFile';

function parseTime(text: string): Date {
  const time = parseISO(text);
  if (Number.isNaN(time.getTime())) {
    throw new InvalidArgumentError('Give an ISO 8601 time, such as 2027-01-06T09:00:00Z.');
  }
  return time;
}

/** The unfinished line, cut to what decides its verdict, so that an endless one takes no memory. */
function bounded(line: string): string {
  const first = trimScan(line).charAt(0);
  const text = first && line.slice(line.indexOf(first));
  return text.slice(0, MAX_SCAN_LENGTH) + trimScan(text.slice(MAX_SCAN_LENGTH)).charAt(0);
}

/** The lines that hold something. Scanners end one with CR, LF or both. */
async function* scannedLines(input: AsyncIterable<string>): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of input) {
    const lines = (unfinished + chunk).split(/[\r\n]/);
    unfinished = bounded(lines.pop() ?? '');
    yield* lines.filter(trimScan);
  }
  if (unfinished) yield unfinished;
}

async function verify(code: string | undefined, options: { trust: string; at?: Date }) {
  const currentTrust = followTrustFile(options.trust, (warning) => console.error(warning));
  const judge = async (text: string) =>
    replyOf(await judgeCode(text, currentTrust(), options.at ?? new Date(), nodeVerify), null);

  if (code !== undefined) {
    const reply = await judge(code);
    console.log(JSON.stringify(reply));
    process.exitCode = reply.verdict === 'valid' ? 0 : 1;
    return;
  }
  async function* replies(): AsyncGenerator<string> {
    for await (const line of scannedLines(process.stdin.setEncoding('utf8'))) {
      yield `${JSON.stringify(await judge(line))}\n`;
    }
  }
  await pipeline(replies, process.stdout, { end: false });
}

export function addVerifyCommand(program: Command): void {
  program
    .command('verify')
    .description('Judge a code with no database or network; exit 0 only if it is valid')
    .argument('[code]', 'the text of a QR; without it, each line of standard input is judged')
    .requiredOption('--trust <file>', 'a saved reply of GET /api/trust')
    .option('--at <time>', 'judge as at this ISO 8601 time, not now', parseTime)
    .action(verify);
}
