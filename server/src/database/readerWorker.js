import { workerData } from 'piscina';
import { openSqlite } from './sqlite.js';

let ownConnection;
const connect = () => (ownConnection ??= openSqlite(workerData.databaseFile, { readonly: true }));

export default async function runRead({ moduleUrl, name, input }, db = connect()) {
  return (await import(moduleUrl))[name](db, input);
}
