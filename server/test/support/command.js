import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../../bin/multi-store-pos.js', import.meta.url));

const folders = [];
// At exit, so that every server and connection in them has closed first.
process.on('exit', () => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'pos-test-')));
  return folders.at(-1);
}

// None of the developer's own settings, so a test cannot reach their data.
const environment = (env) => ({ PATH: process.env.PATH, HOME: scratchFolder(), PORT: '0', ...env });

/** Runs the real command to its end, and gives `{code, stdout, stderr}`. */
export const runCommand = (args, env, input) =>
  new Promise((resolve) => {
    const child = execFile(process.execPath, [BIN, ...args], { env: environment(env) }, (error, stdout, stderr) =>
      resolve({ code: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });

/** Starts the real server as a process. Its `app.inject` goes over the network, so `caller` and registers can use it. */
export async function startProcess(t, env, { bin = BIN, args = [] } = {}) {
  const child = spawn(process.execPath, [bin, ...args], { env: environment(env) });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  const closed = once(child, 'close');
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await closed)[0];
  }
  t.after(() => stop());
  const address = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => /running at /.test(output.stdout) && resolve(output.stdout.match(/at (http\S+)/)[1]));
    closed.then(() => reject(new Error(output.stderr)));
  });

  async function inject({ method, url, headers, payload }) {
    const isJson = typeof payload === 'object';
    const reply = await fetch(address + url, {
      method: method.toUpperCase(),
      headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const body = await reply.text();
    return { statusCode: reply.status, headers: Object.fromEntries(reply.headers), body, json: () => JSON.parse(body) };
  }
  return { address, output, stop, app: { inject }, listen: async () => address };
}
