import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

interface StackUrls {
  serverUrl: string;
  crmUrl: string;
  identityUrl: string;
}

export interface TestStack extends StackUrls {
  stop(): Promise<void>;
}

export interface StackEnvironment {
  SEED_CASE_COUNT?: string;
  PREVIEW_PORT?: string;
  MIN_APP_VERSION?: string;
}

/** Starts the server, the fake CRM and the identity provider on free ports, with a new database. */
export async function startTestStack(
  environment: StackEnvironment,
): Promise<TestStack> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/test-stack.ts'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const firstLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    child.once('exit', exitCode =>
      reject(
        new Error(
          `The test stack exited with code ${exitCode} during start-up`,
        ),
      ),
    );
  });

  return {
    ...(JSON.parse(firstLine) as StackUrls),
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
