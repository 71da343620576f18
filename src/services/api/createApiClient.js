import axios from 'axios';
import { AppError } from '../../domain/common/AppError';
import { convertHttpError } from './convertHttpError';
import {
  buildProfileResponseSchema,
  coachResponseSchema,
} from './responseSchemas';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {{ token: string, signal: AbortSignal }} AiRequestOptions
 */

export const REQUEST_TIMEOUT_MS = 15000;

/** @param {import('axios').CreateAxiosDefaults} axiosConfig */
export const createApiClient = axiosConfig => {
  const http = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // On iOS, the shared URL cache can write a request and its response to disk.
    headers: { 'Cache-Control': 'no-store' },
    ...axiosConfig,
  });

  const postJson = (path, body, options) =>
    http.post(path, body, options).catch(error => {
      throw convertHttpError(error, path);
    });

  const postAiRequest = async (path, body, { token, signal, schema }) => {
    const headers = { Authorization: `Bearer ${token}` };
    const { data } = await postJson(path, body, { headers, signal });
    // A captive portal answers 200 with HTML.
    if (!schema.isValidSync(data, { strict: true })) {
      throw new AppError('server_failed', `POST ${path} failed`, {
        cause: new Error('response body does not match its schema'),
      });
    }
    return data;
  };

  return {
    /**
     * @param {Schemas['CoachRequest']} request
     * @param {AiRequestOptions} options
     * @returns {Promise<Schemas['CoachResponse']>}
     */
    askCoach: (request, options) =>
      postAiRequest('/ai/coach', request, {
        ...options,
        schema: coachResponseSchema,
      }),

    /**
     * @param {Schemas['ProfileRequest']} request
     * @param {AiRequestOptions} options
     * @returns {Promise<Schemas['ProfileResponse']>}
     */
    reviewProfile: (request, options) =>
      postAiRequest('/ai/profile', request, {
        ...options,
        schema: buildProfileResponseSchema(request.photos.length),
      }),

    /** @param {Schemas['BenchmarkUpload']} upload */
    uploadBenchmark: upload => postJson('/benchmarks', upload),
  };
};
