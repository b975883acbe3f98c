// Stands in for the phone's native networking, beneath axios.
import { AxiosError } from 'axios';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { phoneFiles } from 'react-native-blob-util';

const BOUNDARY = 'phone-form-boundary';

const fileAt = uri => phoneFiles.get(decodeURI(uri).replace('file://', ''));

const multipart = form =>
  Buffer.concat(
    [
      ...form
        .getParts()
        .flatMap(({ headers, string, uri }) => [
          `--${BOUNDARY}\r\n`,
          ...Object.entries(headers).map(pair => `${pair.join(': ')}\r\n`),
          '\r\n',
          string ?? fileAt(uri),
          '\r\n',
        ]),
      `--${BOUNDARY}--\r\n`,
    ].map(piece => Buffer.from(piece)),
  );

const send = async (url, config) => {
  const { method, data, signal, responseType } = config;
  const isForm = data instanceof FormData;
  const headers = config.headers.toJSON();
  if (isForm) {
    headers['Content-Type'] = `multipart/form-data; boundary=${BOUNDARY}`;
  }
  const reply = await new Promise((resolve, reject) =>
    request(url, { method, headers, signal, agent: false }, resolve)
      .on('error', reject)
      .end(isForm ? multipart(data) : data),
  );
  const body = await buffer(reply);
  return {
    config,
    status: reply.statusCode,
    headers: reply.headers,
    data:
      responseType === 'arraybuffer'
        ? new Uint8Array(body).buffer
        : body.toString(),
  };
};

/** Carries an axios client's calls to the stand-in server, for as long as `isConnected()`. */
export const connect = (client, standIn, isConnected) => {
  client.defaults.adapter = async config => {
    const { pathname, search } = new URL(client.getUri(config));
    const response =
      isConnected() &&
      (await send(standIn.url + pathname + search, config).catch(() => null));
    if (!response) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (!config.validateStatus(response.status)) {
      throw new AxiosError('Refused', undefined, config, null, response);
    }
    return response;
  };
};
