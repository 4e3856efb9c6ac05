import { runFaultSimulation } from './faults/runFaultSimulation';

/** Adapts `runFaultSimulation` to the fields that the benchmark reports. */
export async function weatherStorm(backend, { writes, kills, seed }) {
  const options = { writeCount: writes, killCount: kills, seed };
  const { savedCount, faultCounts, discrepancies } = await runFaultSimulation(backend, options);
  const faults = {
    kills: faultCounts.serverKills,
    cuts: faultCounts.databaseDisconnects,
    replies: faultCounts.networkFaults,
    restarts: faultCounts.appRestarts,
  };
  return { saved: savedCount, faults, ...discrepancies };
}
