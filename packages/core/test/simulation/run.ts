import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { simulate } from './simulate';

/** The zone belongs to the process, so the work is split over processes and not threads. */
const PROCESSES = 2;
const SEEDS_APART = 1_000_000;

const { values } = parseArgs({
  options: {
    years: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '20270307' },
    share: { type: 'string' },
  },
});

async function liveShare() {
  const totals = await simulate({
    years: Number(values.years) / PROCESSES,
    seed: Number(values.seed) + Number(values.share) * SEEDS_APART,
    setZone: (zone) => (process.env.TZ = zone),
  });
  process.send(totals);
}

async function gatherShares() {
  const totals = {};
  const children = Array.from({ length: PROCESSES }, (_, share) =>
    fork(process.argv[1], [...process.argv.slice(2), `--share=${share}`]),
  );
  const add = (share) => {
    for (const name of Object.keys(share)) totals[name] = (totals[name] ?? 0) + share[name];
  };
  await Promise.all(
    children.map(async (child) => {
      const [code] = await once(child.on('message', add), 'close');
      if (code === 0) return;
      for (const other of children) other.kill();
      process.exit(1);
    }),
  );

  const years = Math.floor(totals.days / 365.25);
  console.log(
    `${years} years without a fault: seed ${values.seed}, ${Math.round(process.uptime())} s`,
  );
  for (const name of Object.keys(totals).sort()) {
    console.log(`${Math.round(totals[name]).toLocaleString('en').padStart(11)}  ${name}`);
  }
}

(values.share ? liveShare : gatherShares)();
