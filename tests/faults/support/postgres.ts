import { Postgres } from "../../../bench/postgres";

export async function startPostgres() {
  const postgres = new Postgres();
  await postgres.start();
  return Object.assign(postgres, { [Symbol.asyncDispose]: () => postgres.stop() });
}
