// Runs the real programs, each on a data folder of its own.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { caller } from './index.js';

export const TOKEN_SECRET = 'a secret that is only ever used by tests';
export const PASSWORD = 'correct horse';

const ROOT = mkdtempSync(join(tmpdir(), 'medicine-history-'));
const children = [];

process.on('exit', () => {
  children.forEach(child => child.kill('SIGKILL'));
  rmSync(ROOT, { recursive: true, force: true, maxRetries: 3 });
});

export const newFolder = () => mkdtempSync(join(ROOT, 'data-'));

export const fileOf = content => {
  const file = join(newFolder(), 'table.csv');
  writeFileSync(file, content);
  return file;
};

const launch = (program, args, env) => {
  const path = fileURLToPath(new URL(`../../../${program}`, import.meta.url));
  const child = spawn(process.execPath, [path, ...args], {
    cwd: ROOT,
    env: { PORT: '0', TOKEN_SECRET, ...env },
  });
  children.push(child);
  return child;
};

/** Runs a program to its end, and gives { status, output }. */
export const run = async (program, args, env) => {
  const child = launch(program, args, env);
  const [[status], ...streams] = await Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]);
  return { status, output: streams.join('') };
};

export const admin = (DATA_DIR, ...args) =>
  run('server/admin/main.js', args, { DATA_DIR });

/** The program failed with this message, and no stack trace. */
export const assertRefused = ({ status, output }, cause) => {
  assert.match(output, cause);
  assert.doesNotMatch(output, /\n +at /);
  assert.equal(status, 1);
};

/** Starts a server, and gives { url, stop } once it has printed its address. */
export const startServer = (env, program = 'server/main.js') =>
  new Promise((resolve, reject) => {
    const child = launch(program, [], env);
    const exit = once(child, 'exit');
    const stop = (signal = 'SIGTERM') => {
      child.kill(signal);
      return exit;
    };
    child.stdout.once('data', output => {
      const [url] = String(output).match(/http:[\d/.:]+/);
      resolve({ url, stop });
    });
    text(child.stderr).then(output => reject(new Error(output)));
  });

/** A server that stops when the node:test test `t` ends. */
export const serverFor = async (t, env, program) => {
  const server = await startServer(env, program);
  t.after(() => server.stop('SIGKILL'));
  return server;
};

export const signUp = async (server, email) => {
  const { body } = await caller(server)('POST', '/api/auth/sign-up', {
    email,
    password: PASSWORD,
  });
  return { ...body, call: caller(server, body.token) };
};

export const signIn = async (server, email, password = PASSWORD) => {
  const { status, body } = await caller(server)('POST', '/api/auth/sign-in', {
    email,
    password,
  });
  return { status, ...body, call: caller(server, body.token) };
};
