import { DataTypes, type Model, type ModelAttributeColumnOptions, type Optional } from 'sequelize';

/** A model instance. The id, nullable fields and `Defaulted` fields may be left out of a create. */
export type Row<Fields extends object, Defaulted extends keyof Fields = never> = Fields &
  Model<Fields, Optional<Fields, Defaulted | (keyof Fields & 'id')>>;

export const idColumn: ModelAttributeColumnOptions = {
  type: DataTypes.UUID,
  defaultValue: DataTypes.UUIDV4,
  primaryKey: true,
};

export function counterFrom(defaultValue: number): ModelAttributeColumnOptions {
  return { type: DataTypes.INTEGER, defaultValue };
}
