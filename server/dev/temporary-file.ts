import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `useFile` on a file that holds `content`, and then removes the file. */
export async function withTemporaryFile<Result>(
  content: string | Buffer,
  useFile: (filePath: string) => Promise<Result>
): Promise<Result> {
  const filePath = path.join(tmpdir(), `rollby-${randomUUID()}`);
  await writeFile(filePath, content);
  return useFile(filePath).finally(() => rm(filePath));
}
