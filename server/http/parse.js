import { HttpError } from './errors.js';

/** A value as a zod schema reads it, or a 400 that names the first bad field. */
export const parse = (schema, value) => {
  const { data, error } = schema.safeParse(value);
  if (error) {
    const [{ message, path }] = error.issues;
    throw new HttpError(400, 'invalid', message, { field: path.join('.') });
  }
  return data;
};

export const parseBody = (schema, req) => parse(schema, req.body ?? {});
