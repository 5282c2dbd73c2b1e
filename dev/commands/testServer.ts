import {execFileSync} from 'node:child_process';
import {assertCargoInstalled, runCommand} from './command';
import {createDatabaseIfMissing, getDatabaseUrl} from './database';

runCommand(async () => {
  assertCargoInstalled();
  // `#[sqlx::test]` connects to this database to create one for each test.
  const databaseUrl = getDatabaseUrl('hindworth_test');
  await createDatabaseIfMissing(databaseUrl);
  execFileSync('cargo', ['test', '--locked', ...process.argv.slice(2)], {
    cwd: 'server',
    env: {...process.env, DATABASE_URL: databaseUrl.href},
    stdio: 'inherit',
  });
});
