// Runs the API tests on a throwaway PostgreSQL or, for "cluster", on two servers that also share Redis and SeaweedFS.
// Further arguments choose the test files.
import { Postgres } from "../bench/postgres";
import { RedisService, S3Service } from "../tests/support/services";

const [mode, ...files] = process.argv.slice(2);
const cluster = mode === "cluster";

const missing = (cluster ? ["redis-server", "weed"] : []).filter((program) => !Bun.which(program));
if (missing.length > 0) {
  console.error(`Put ${missing.join(" and ")} on the PATH. .ci/run shows how to install them.`);
  process.exit(1);
}

const services = Object.entries({
  TEST_DATABASE_URL: new Postgres(),
  ...(cluster && { TEST_REDIS_URL: new RedisService(), TEST_S3_ENDPOINT: new S3Service() }),
});
const suites = files.length > 0 ? files : ["./tests/api", `./tests/${mode}`];

try {
  await Promise.all(services.map(([, service]) => service.start()));
  process.exitCode = await Bun.spawn([process.execPath, "test", "--timeout", "60000", ...suites], {
    env: { ...process.env, ...Object.fromEntries(services.map(([setting, { url }]) => [setting, url])) },
    stdio: ["inherit", "inherit", "inherit"],
  }).exited;
} finally {
  await Promise.all(services.map(([, service]) => service.stop()));
}
