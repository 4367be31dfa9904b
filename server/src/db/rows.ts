import type { Attributes, Model, ModelStatic, WhereOptions } from 'sequelize';

import { queryRows, type QueryScope } from './queries';

interface RowBatch {
  tableName: string;
  /** The rows as a JSON array, keyed by column name. */
  rowsJson: string;
  rowCount: number;
}

/** Returns, as plain objects, the rows whose `attribute` is in `values`. No values, no query. */
export async function findRows<Instance extends Model>(
  { transaction }: QueryScope,
  model: ModelStatic<Instance>,
  attribute: keyof Attributes<Instance>,
  values: readonly (string | null)[],
): Promise<Attributes<Instance>[]> {
  const distinctValues = [...new Set(values)].filter((value) => value !== null);
  if (distinctValues.length === 0) return [];
  const where = { [attribute]: distinctValues } as WhereOptions<Attributes<Instance>>;
  return model.findAll({ where, raw: true, transaction });
}

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function createRowBatch<Instance extends Model>(
  model: ModelStatic<Instance>,
  rows: readonly Attributes<Instance>[],
): RowBatch {
  const attributes = Object.entries(model.getAttributes());
  const columnRows = rows.map((row: Record<string, unknown>) => {
    const columns: Record<string, unknown> = {};
    for (const [name, { field = name }] of attributes) columns[field] = row[name];
    return columns;
  });
  return {
    tableName: model.tableName,
    rowsJson: JSON.stringify(columnRows),
    rowCount: rows.length,
  };
}

/** Inserts into several tables in one statement, where `bulkCreate` needs one for each table. */
export async function insertRowBatches(scope: QueryScope, batches: RowBatch[]): Promise<void> {
  const nonEmptyBatches = batches.filter((batch) => batch.rowCount > 0);
  if (nonEmptyBatches.length === 0) return;
  const inserts = nonEmptyBatches.map(
    ({ tableName }) => `insert_${tableName} AS (
      INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $${tableName})
    )`,
  );
  const bind = Object.fromEntries(
    nonEmptyBatches.map((batch) => [batch.tableName, batch.rowsJson]),
  );
  await queryRows(scope, `WITH ${inserts.join()} SELECT`, bind);
}
