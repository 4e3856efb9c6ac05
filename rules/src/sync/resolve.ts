import type { OtherVersion, SyncedRecord, Write } from './records';

export type Resolution = {
  winner: 'write' | 'stored';
  otherVersions: OtherVersion[];
  /** False when the stored row stays exactly as it is. */
  changes: boolean;
};

function sawStored(stored: SyncedRecord, write: Write): boolean {
  return (
    write.baseRev == null || write.baseRev === stored.rev || write.writerId === stored.writerId
  );
}

/** The latest stamp wins, the stored row on a tie, and text that nobody chose to replace is kept. */
export function resolveWrite(
  stored: SyncedRecord | null,
  write: Write,
  keptText?: string,
): Resolution {
  const wins = !stored || write.updatedAt > stored.updatedAt;
  const winner = wins ? 'write' : 'stored';
  const endsDeleted = wins ? write.content === null : stored.deletedAt !== null;
  if (!stored || !keptText || endsDeleted) return { winner, otherVersions: [], changes: wins };

  const written = { text: write.content?.[keptText], updatedAt: write.updatedAt };
  const held = { text: stored[keptText], updatedAt: stored.updatedAt };
  const [standing, losing] = wins ? [written, held] : [held, written];
  const kept = stored.otherVersions.filter(
    ({ id, text }) => text !== standing.text && !write.dismissVersions?.includes(id),
  );
  const { text, updatedAt } = losing;
  const isKnown = text === standing.text || kept.some((version) => version.text === text);
  if (typeof text !== 'string' || isKnown || sawStored(stored, write)) {
    return {
      winner,
      otherVersions: kept,
      changes: wins || kept.length < stored.otherVersions.length,
    };
  }
  // Each revision is replaced once, so it names the version that its replacement leaves.
  return { winner, otherVersions: [...kept, { id: stored.rev, text, updatedAt }], changes: true };
}
