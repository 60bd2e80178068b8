import { readFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { createSecureContext } from 'node:tls';
import { once } from 'es-toolkit';
import { buildApp } from '../app.js';
import { scheduleNightlyBackups } from './backup.js';
import { lockData, openData } from './data.js';
import { loggingOptions } from './logging.js';

const GRACE_MS = 10_000;
const SWEEP_MS = 100;
const EVERY_ADDRESS = ['0.0.0.0', '::'];
const LOOPBACK = /^(localhost|127\..*|::1)$/;

function readCertificate({ certFile, keyFile }) {
  try {
    const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new Error(`Cannot use POS_TLS_CERT with POS_TLS_KEY: ${error.message}`);
  }
}

async function listen(app, { host, port }) {
  const reasons = {
    EADDRINUSE: `Port ${port} is already in use. Stop the program that uses it, or choose another with --port.`,
    EACCES: `This user may not listen on port ${port}. Choose one above 1023 with --port.`,
    EADDRNOTAVAIL: `${host} is not an address of this machine. Choose another with --host.`,
  };
  await app.listen({ host, port }).catch((error) => {
    throw new Error(reasons[error.code] ?? error.message, { cause: error });
  });
}

function describeAddress({ host, tls, trustProxy, setupCode }, port, isSetUp) {
  const name = EVERY_ADDRESS.includes(host) ? hostname() : host;
  const address = `${tls ? 'https' : 'http'}://${name.includes(':') ? `[${name}]` : name}:${port}`;
  const isExposed = !tls && !trustProxy && !LOOPBACK.test(host);
  return [
    `Multi Store Point Sale is running at ${address}`,
    !isSetUp && `Create your organisation at ${address}/?setup=${encodeURIComponent(setupCode)}`,
    isExposed && 'Warning: this is plain HTTP, where other devices cannot sell. Set POS_TLS_CERT and POS_TLS_KEY.',
  ].filter(Boolean);
}

/** Requests in flight get to finish. Whatever is cut off after the grace period, its register sends again. */
function stopOnSignals(app, cleanUp) {
  const stop = once(async (signal) => {
    app.log.info({ signal }, 'stopping');
    setTimeout(() => {
      app.log.warn('stopped with connections still open');
      process.exit();
    }, GRACE_MS).unref();
    // A connection that was busy at first would otherwise be kept alive after its answer.
    setInterval(() => app.server.closeIdleConnections(), SWEEP_MS).unref();
    await app.close();
    cleanUp();
    app.log.info('stopped');
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
}

export async function serve(config, openDemo) {
  const https = config.tls && readCertificate(config.tls);
  const unlock = config.databaseUrl ? () => {} : lockData(config);
  const services = await openData(config);
  const demoLines = openDemo ? await openDemo(services) : [];
  const app = await buildApp(services, { https, trustProxy: config.trustProxy, ...loggingOptions(config) });
  if (!config.databaseUrl && config.backupsKept > 0) app.addHook('preClose', scheduleNightlyBackups(services, app.log));
  await listen(app, config);
  stopOnSignals(app, unlock);
  return [
    ...describeAddress(config, app.server.address().port, Boolean(services.directory.organisation)),
    `Data: ${config.databaseUrl ? 'PostgreSQL, at DATABASE_URL' : config.dataDir}`,
    ...demoLines,
  ];
}
