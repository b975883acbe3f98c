import axios from 'axios';
import { Refusal } from '../../rules/refusal';
import { serverAddress } from '../device/serverAddress';

/** `status` and `code` are the server's; both are undefined when `offline`. */
export class ApiError extends Refusal {
  constructor(response) {
    super(
      response
        ? (response.data?.message ??
            'The server had a problem. Try again soon.')
        : "You're offline",
    );
    this.offline = !response;
    this.status = response?.status;
    this.code = response?.data?.error;
    this.body = response?.data;
  }
}

/** Calls resolve to the reply's body and reject with an ApiError. */
export const server = axios.create({
  baseURL: `${serverAddress}/api`,
  timeout: 15000,
});

server.interceptors.response.use(
  response => response.data,
  error => Promise.reject(new ApiError(error.response)),
);
