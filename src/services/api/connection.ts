import { API_PATH, ProblemError, refuse, type Problem } from '@docketwell/domain';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import { NO_ANSWER, OFFLINE, TIMED_OUT } from '../../utils/problems';

const TIMEOUT_MS = 15_000;

export type Send = <Result>(request: AxiosRequestConfig) => Promise<Result>;

function problemFrom({ response, code }: AxiosError<Partial<Problem> | undefined>): Problem {
  // A success that is not JSON was cut short, or is somebody else's page.
  if (!response || response.status < 400) return code === AxiosError.ETIMEDOUT ? TIMED_OUT : NO_ANSWER;
  const { status, data, headers } = response;
  // A proxy answers for a server that is down with a page of its own.
  if (!data?.code || !data.message)
    return { status, code: 'server', message: 'The server could not do this. Try again in a moment.' };
  return {
    ...data,
    status,
    code: data.code,
    message: data.message,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}

/** Sends one request as it is, and turns every failure into a ProblemError. */
export function connect(serverUrl: string, usesCookie: boolean): Send {
  const client = axios.create({
    baseURL: serverUrl + API_PATH,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    withCredentials: usesCookie,
    headers: usesCookie ? { 'X-Client': 'browser' } : {},
  });

  return async <Result>(request: AxiosRequestConfig) => {
    if (!onlineManager.isOnline()) refuse(OFFLINE);
    try {
      return (await client.request<Result>(request)).data;
    } catch (error) {
      throw isAxiosError<Partial<Problem>>(error) ? new ProblemError(problemFrom(error)) : error;
    }
  };
}
