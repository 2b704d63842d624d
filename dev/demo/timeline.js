const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');
const { addDays, addMinutes, formatISO, setHours, startOfToday } = require('date-fns');

const FIRST_HOUR = 9;
const STEP_MINUTES = 11;

const getDay = (dayOffset) => addDays(startOfToday(), dayOffset);
const formatDayOffset = (dayOffset) => formatISO(getDay(dayOffset), { representation: 'date' });

async function backdateProject(databaseUrl, history) {
  const script = fs.readFileSync(path.join(__dirname, 'backdate.sql'), 'utf8');
  const psqlArguments = [
    '--no-psqlrc',
    '--single-transaction',
    '--file=-',
    '--set=ON_ERROR_STOP=1',
  ];
  const psql = promisify(execFile)('psql', [...psqlArguments, `--dbname=${databaseUrl}`]);
  psql.child.stdin.end(
    `SELECT $json$${JSON.stringify(history)}$json$ AS history \\gset\n${script}`
  );
  await psql;
}

/**
 * Collects API writes, each for a day counted from today. The server dates every write now, so
 * `play` sends them in order and then moves their dates back in the database.
 */
function createTimeline() {
  const steps = [];

  return {
    /**
     * @param {number} dayOffset
     * @param {() => Promise<string>} write Resolves to the instant that the server gave the write.
     */
    schedule: (dayOffset, write) => steps.push({ dayOffset, write }),

    /**
     * @param {{databaseUrl: string, projectId: string, sumScopes: () => object[]}} options
     *   `sumScopes` returns the current `points_snapshots` values of each sprint and release.
     */
    async play({ databaseUrl, projectId, sumScopes }) {
      const instants = [];
      const snapshots = new Map();
      for (const [dayOffset, daySteps] of groupByDay(steps)) {
        const date = formatDayOffset(dayOffset);
        const dayStart = setHours(getDay(dayOffset), FIRST_HOUR);
        for (const [index, { write }] of daySteps.entries()) {
          const actual = await write();
          const backdated = addMinutes(dayStart, index * STEP_MINUTES);
          if (dayOffset < 0) instants.push({ actual, backdated, date });
          for (const sums of sumScopes()) snapshots.set(sums.scope_id + date, { ...sums, date });
        }
      }
      await backdateProject(databaseUrl, {
        projectId,
        instants,
        snapshots: [...snapshots.values()],
      });
    },
  };
}

function groupByDay(steps) {
  const dayOffsets = [...new Set(steps.map((step) => step.dayOffset))].sort(
    (first, second) => first - second
  );
  return dayOffsets.map((day) => [day, steps.filter((step) => step.dayOffset === day)]);
}

module.exports = { createTimeline, formatDayOffset };
