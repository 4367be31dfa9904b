import type { Migration } from './migration';

export const renameRegionColumn: Migration = ({ context }) =>
  context.runSql('ALTER TABLE courts RENAME region_name TO region_aliases');
