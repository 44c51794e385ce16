import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { getTestDatabaseUrl, IS_USING_DEV_SERVERS, ROOT_DIRECTORY } from './environment';
import type { TestUser } from './TestUser';

const DEFAULT_DEV_DATABASE_URL = 'postgresql://localhost/framewalk_dev';

/** Runs the operator's command, since the API cannot grant the role. */
export async function grantModeratorRole({ credentials }: TestUser): Promise<void> {
  const devDatabaseUrl = process.env.DATABASE_URL || DEFAULT_DEV_DATABASE_URL;
  const databaseUrl = IS_USING_DEV_SERVERS ? devDatabaseUrl : getTestDatabaseUrl();
  await promisify(execFile)(
    'poetry',
    ['run', 'python', '-m', 'framewalk', 'grant-moderator', credentials.email],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
}
