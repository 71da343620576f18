import { AppError } from '../domain/common/AppError';

/** One object in key-value storage, whose fields the yup `schema` validates on read. */
export const createJsonRecord = (storage, { key, schema, logError }) => {
  const parseField = (text, fieldName) => {
    const fieldSchema = schema.fields[fieldName];
    try {
      return fieldSchema.validateSync(JSON.parse(text)?.[fieldName], {
        stripUnknown: true,
      });
    } catch (cause) {
      logError(
        new AppError(
          'read_failed',
          `invalid stored value: key=${key}, fieldName=${fieldName}`,
          { cause },
        ),
      );
      return fieldSchema.getDefault();
    }
  };

  return {
    /** Rejects when storage fails. A missing or invalid field takes its default. */
    async readValue() {
      const text = await storage.getItem(key);
      return Object.fromEntries(
        Object.keys(schema.fields).map(name => [name, parseField(text, name)]),
      );
    },

    writeValue: value =>
      storage.setItem(key, JSON.stringify(value)).catch(cause => {
        throw new AppError('write_failed', `setItem failed: key=${key}`, {
          cause,
        });
      }),

    removeValue: () => storage.removeItem(key),
  };
};
