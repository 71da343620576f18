import { AppError } from '../domain/common/AppError';

/** One object in key-value storage, validated by the yup `schema` on read. */
export const createJsonRecord = (storage, { key, schema }) => ({
  /** Rejects when storage fails. Missing or invalid content gives the schema's defaults. */
  async readValue() {
    const text = await storage.getItem(key);
    const jsonSchema = schema.json();
    return jsonSchema.isValidSync(text)
      ? jsonSchema.cast(text)
      : schema.getDefault();
  },

  writeValue: value =>
    storage.setItem(key, JSON.stringify(value)).catch(cause => {
      throw new AppError('write_failed', `setItem failed: key=${key}`, {
        cause,
      });
    }),

  removeValue: () => storage.removeItem(key),
});
