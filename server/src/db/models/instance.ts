import type { Model, Optional } from 'sequelize';

/** A model instance with the attributes of `Row`. `create` may omit those in `DefaultedKey`. */
export type Instance<Row extends object, DefaultedKey extends keyof Row = never> = Row &
  Model<Row, Optional<Row, DefaultedKey>>;
