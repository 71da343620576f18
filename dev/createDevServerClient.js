import axios from 'axios';
import { convertHttpError } from '../src/services/api/convertHttpError';

export const DEV_AI_PROVIDER_NAME = 'the development model';

/** The routes that only the server's dev entry has. */
export const createDevServerClient = baseURL => {
  const http = axios.create({ baseURL });
  http.interceptors.response.use(
    response => response.data,
    error => Promise.reject(convertHttpError(error)),
  );
  return {
    fetchToken: ({ isPro }) =>
      http
        .post('/dev/token', { subject: 'dev-user', isPro })
        .then(({ token }) => token),
    getModelStatus: () => http.get('/dev/model'),
    setModelMode: mode => http.put('/dev/model', { mode }),
  };
};
