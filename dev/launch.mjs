// Runs a command with what the project needs: a recent Node and the locked packages.
// Every npm script goes through it, so it uses nothing that has to be installed first.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '..');
const env = { ...process.env };
const shell = process.platform === 'win32';

const addToPath = (folder) => {
  env.PATH = `${folder}${path.delimiter}${env.PATH}`;
};

const succeeds = (command, args) =>
  spawnSync(command, args, { cwd: root, env, shell, stdio: 'inherit' }).status === 0;

const stop = (message) => {
  console.error(message);
  process.exit(1);
};

const ensureNode = () => {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major > 22 || (major === 22 && minor >= 13)) return;
  const prefix = path.join(homedir(), '.cache', 'homefold', 'node24');
  const install = ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', 'nodejs=24'];
  if (!existsSync(path.join(prefix, 'bin', 'node')) && !succeeds('micromamba', install)) {
    stop(
      `Homefold's tools need Node 22.13 or newer, and this is ${process.version}. Install Node 24.`,
    );
  }
  addToPath(path.join(prefix, 'bin'));
};

const ensurePackages = () => {
  const lockfile = path.join(root, 'package-lock.json');
  const installed = path.join(root, 'node_modules', '.package-lock.json');
  const stamp = path.join(root, 'node_modules', '.homefold-lock');
  const wanted = createHash('sha256').update(readFileSync(lockfile)).digest('hex');
  const current =
    (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) ||
    (existsSync(installed) && statSync(installed).mtimeMs >= statSync(lockfile).mtimeMs);
  if (!current && !succeeds('npm', ['ci'])) stop('The packages could not be installed.');
  writeFileSync(stamp, wanted);
  addToPath(path.join(root, 'node_modules', '.bin'));
};

ensureNode();
ensurePackages();

const [command, ...args] = process.argv.slice(2);
const child = spawn(command, args, { cwd: root, env, shell, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (code) => process.exit(code ?? 1));
