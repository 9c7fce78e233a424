import { createInterface } from 'node:readline';

/** Reads JSON Lines from standard input, and writes one line of JSON for each, in order. */
export async function mapJsonLines<Input>(handler: (input: Input) => unknown): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    process.stdout.write(`${JSON.stringify(await handler(JSON.parse(line)))}\n`);
  }
}
